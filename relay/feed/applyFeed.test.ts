import {applyFeed} from 'relay/feed/applyFeed';
import {createAdvisory, createWarning, getTime, getTimestamp, NOW} from 'tests/support/alerts';

const warning = createWarning();
const advisory = createAdvisory();

test.each([getTimestamp('13:26'), null])('a feed updated at %s replaces the known alerts at 13:41', updated => {
  expect(applyFeed([warning], {alerts: [advisory], updated}, NOW)).toEqual({alerts: [advisory], fault: null});
});

test('a feed that is over 15 min old adds its alerts and is a fault', () => {
  expect(applyFeed([warning], {alerts: [advisory], updated: getTimestamp('13:25')}, NOW)).toEqual({
    alerts: [advisory, warning],
    fault: 'The feed was last updated at 2026-05-19T13:25:00-05:00',
  });
});

test('an empty feed keeps the alerts in force and is a fault', () => {
  expect(applyFeed([warning], {alerts: [], updated: null}, NOW)).toEqual({
    alerts: [warning],
    fault: 'The feed is empty while alerts are in force',
  });
});

test('an empty feed is valid when all known alerts have ended', () => {
  expect(applyFeed([warning], {alerts: [], updated: null}, getTime('14:15'))).toEqual({alerts: [], fault: null});
});
