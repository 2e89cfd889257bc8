import fc from 'fast-check';

import {planPoll, replayPolls} from 'tests/support/alertPolls';
import {
  createWarning,
  CREEK_ZONES,
  getIds,
  getTime,
  getTimestamp,
  NOW,
  POLYGONS_OVER_TULSA,
  POLYGONS_SOUTH_OF_TULSA,
  TULSA_COORDINATES,
  TULSA_ZONES,
} from 'tests/support/alerts';
import {selectActiveAlerts} from 'weather/alerts/activeAlerts';
import {selectLocationAlerts} from 'weather/alerts/locationAlerts';
import {recordPush} from 'weather/alerts/notification/pushData';
import {notificationRecordSchema} from 'weather/alerts/notification/records';

const monitoredZones = [TULSA_ZONES, CREEK_ZONES];

/** Few distinct values, so that the messages of a response often cancel, supersede and escalate each other. */
const messageArbitrary = fc.record({
  category: fc.constantFrom('warning', 'other'),
  severity: fc.constantFrom('Extreme', 'Severe'),
  counties: fc.subarray(['OKC037', 'OKC113', 'OKC143'], {minLength: 1}),
  polygons: fc.constantFrom([], POLYGONS_OVER_TULSA, POLYGONS_SOUTH_OF_TULSA),
  sent: fc.constantFrom('13:10', '13:20', '13:30').map(clockTime => getTimestamp(clockTime)),
  ends: fc.constantFrom(null, getTimestamp('13:35'), getTimestamp('15:00')),
  threats: fc.record({tornado: fc.constantFrom(null, 'observed'), damage: fc.constantFrom(null, 'considerable')}),
  vtec: fc.option(
    fc.record({
      action: fc.constantFrom('NEW', 'CON', 'EXT', 'CAN', 'EXP'),
      eventKey: fc.constantFrom('KTSA.TO.W.0001', 'KTSA.TO.W.0002'),
    }),
  ),
  hasReference: fc.boolean(),
});

const alertsArbitrary = fc
  .array(messageArbitrary)
  .map(messages =>
    messages.map(({hasReference, ...overrides}, index) =>
      createWarning({id: `id${index}`, references: hasReference ? [`id${index - 1}`] : [], ...overrides}),
    ),
  );

function assertForAnyAlerts(checkAlerts) {
  fc.assert(fc.property(alertsArbitrary, checkAlerts), {seed: 1, numRuns: 300});
}

function selectActive(data) {
  return selectActiveAlerts({data, fetchedAt: NOW}, NOW);
}

function selectTulsaAlerts(pointAlerts, zoneData) {
  const zoneAlerts = {data: zoneData, fetchedAt: NOW};
  return selectLocationAlerts({pointAlerts, zoneAlerts, coordinates: TULSA_COORDINATES, zones: TULSA_ZONES, now: NOW});
}

test('the order of a response does not affect which alerts are active', () => {
  assertForAnyAlerts(alerts => {
    expect(getIds(selectActive([...alerts].reverse())).sort()).toEqual(getIds(selectActive(alerts)).sort());
  });
});

test('selecting the active alerts is idempotent', () => {
  assertForAnyAlerts(alerts => {
    expect(selectActive(selectActive(alerts))).toEqual(selectActive(alerts));
  });
});

test('no message of another event hides a fresh warning that contains the point', () => {
  assertForAnyAlerts(alerts => {
    const {active} = selectTulsaAlerts({data: alerts, fetchedAt: getTime('13:30')}, [...alerts, createWarning()]);
    expect(getIds(active)).toContain('warning');
  });
});

test("every notification has a row in the location's lists", () => {
  assertForAnyAlerts(alerts => {
    const {active, elsewhere} = selectTulsaAlerts(undefined, alerts);
    const notifiedIds = planPoll({alerts}).notifications.map(({alert}) => alert.id);
    expect(getIds([...active, ...elsewhere])).toEqual(expect.arrayContaining(notifiedIds));
  });
});

test('a repeated response gives no notification and no record change', () => {
  assertForAnyAlerts(alerts => {
    const storedText = JSON.stringify(planPoll({alerts, monitoredZones}).records);
    const records = notificationRecordSchema.array().parse(JSON.parse(storedText));
    expect(planPoll({alerts, monitoredZones, records, now: getTime('13:42')})).toEqual({
      notifications: [],
      records,
      hasRecordChanges: false,
    });
  });
});

test('no id notifies twice, in any order of arrival', () => {
  assertForAnyAlerts(alerts => {
    const polls = [...alerts, ...[...alerts].reverse()].map(alert => ({alerts: [alert], monitoredZones}));
    const notifiedIds = replayPolls(polls).map(({alert}) => alert.id);
    expect(notifiedIds).toEqual([...new Set(notifiedIds)]);
  });
});

test("the phone suppresses none of the relay's pushes on their first delivery", () => {
  assertForAnyAlerts(alerts => {
    let records = [];
    for (const {record} of replayPolls(alerts.map(alert => ({alerts: [alert], monitoredZones})))) {
      const result = recordPush(records, record, NOW);
      expect(result.isDuplicate).toBe(false);
      records = result.records;
    }
  });
});
