import {createAdvisory, createWarning} from 'tests/support/alerts';
import {findTopAlert} from 'weather/alerts/topAlert';

test('the top alert is the first in display order', () => {
  expect(findTopAlert([createWarning(), createAdvisory()]).id).toBe('warning');
});

test('an emergency outranks a warning that precedes it', () => {
  const emergency = createWarning({id: 'emergency', threats: {damage: 'catastrophic'}});
  expect(findTopAlert([createWarning(), emergency]).id).toBe('emergency');
});

test.each([
  ['a Hurricane Warning', {event: 'Hurricane Warning'}],
  ['a flash flood emergency', {event: 'Flash Flood Warning', threats: {damage: 'catastrophic'}}],
])('a Tornado Warning outranks %s that precedes it', (_, overrides) => {
  const tornadoWarning = createWarning({id: 'tornado', event: 'Tornado Warning'});
  expect(findTopAlert([createWarning(overrides), tornadoWarning]).id).toBe('tornado');
});
