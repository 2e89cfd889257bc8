import {createStatement, getIds, getTimestamp} from 'tests/support/alerts';
import {compareAlerts} from 'weather/alerts/ordering';

function getSortedIds(overridesList) {
  return getIds(overridesList.map(overrides => createStatement(overrides)).sort(compareAlerts));
}

test('orders the categories warning, watch, advisory, outlook, other', () => {
  const alerts = ['advisory', 'other', 'warning', 'outlook', 'watch'].map(category => ({id: category, category}));
  expect(getSortedIds(alerts)).toEqual(['warning', 'watch', 'advisory', 'outlook', 'other']);
});

test('ranks category above severity', () => {
  const alerts = [
    {id: 'watch', category: 'watch', severity: 'Extreme'},
    {id: 'warning', category: 'warning', severity: 'Unknown'},
  ];
  expect(getSortedIds(alerts)).toEqual(['warning', 'watch']);
});

test('orders one category by severity', () => {
  const alerts = ['Unknown', 'Severe', 'Minor', 'Extreme', 'Moderate'].map(severity => ({id: severity, severity}));
  expect(getSortedIds(alerts)).toEqual(['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown']);
});

test('orders equal severities by the instant of the onset, else of `sent`', () => {
  const alerts = [
    {id: 'third', onset: '2026-05-19T15:00:00-07:00'},
    {id: 'second', onset: '2026-05-19T16:00:00-04:00'},
    {id: 'first', onset: null, sent: getTimestamp('13:30')},
  ];
  expect(getSortedIds(alerts)).toEqual(['first', 'second', 'third']);
});
