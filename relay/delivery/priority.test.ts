import {getDeliveryPriority} from 'relay/delivery/priority';
import {createAdvisory, createWarning, getIds, getTimestamp} from 'tests/support/alerts';

test('the order is category, then severity, then the shortest duration', () => {
  const alerts = [
    createAdvisory({id: 'advisory'}),
    createWarning({id: 'watch', category: 'watch'}),
    createWarning({id: 'flood', severity: 'Unknown', ends: '2027-01-01T00:00:00Z'}),
    createWarning({id: 'thunderstorm', severity: 'Severe'}),
    createWarning({id: 'hurricane', ends: null, expires: getTimestamp('21:30')}),
    createWarning({id: 'tornado'}),
  ];

  alerts.sort((first, second) => getDeliveryPriority(first) - getDeliveryPriority(second));

  expect(getIds(alerts)).toEqual(['tornado', 'hurricane', 'thunderstorm', 'flood', 'watch', 'advisory']);
});
