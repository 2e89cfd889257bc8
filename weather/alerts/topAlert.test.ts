import {createAdvisory, createWarning} from 'tests/support/alerts';
import {findTopAlert} from 'weather/alerts/topAlert';

test('the top alert is the first in display order', () => {
  expect(findTopAlert([createWarning(), createAdvisory()]).id).toBe('warning');
});

test('an emergency outranks a warning that precedes it', () => {
  const emergency = createWarning({id: 'emergency', threats: {damage: 'catastrophic'}});
  expect(findTopAlert([createWarning(), emergency]).id).toBe('emergency');
});
