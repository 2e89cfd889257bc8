import {planPoll, replayPolls} from 'tests/support/alertPolls';
import {
  createAdvisory,
  createStatement,
  createWarning,
  createWarningUpdate,
  getTime,
  getTimestamp,
  POLYGONS_OVER_TULSA,
} from 'tests/support/alerts';

const WARNING_RECORDS = planPoll({alerts: [createWarning()]}).records;

function createStatements(count) {
  return Array.from({length: count}, (_value, index) =>
    createStatement({id: `statement${index}`, polygons: POLYGONS_OVER_TULSA}),
  );
}

describe('changes', () => {
  test('a notification adds a record', () => {
    expect(planPoll({alerts: [createWarning()]})).toMatchObject({
      hasRecordChanges: true,
      records: [{alertId: 'warning', eventKey: 'KTSA.TO.W.0042', zoneKeys: ['county:OKC143']}],
    });
  });

  test('devices that are notified at different times have equal records', () => {
    expect(planPoll({alerts: [createWarning()], now: getTime('14:05')}).records).toEqual(WARNING_RECORDS);
  });

  test.each([
    ['an unchanged response', createWarning()],
    ['a routine update', createWarningUpdate()],
  ])('%s changes no record', (_description, alert) => {
    expect(planPoll({alerts: [alert], records: WARNING_RECORDS, now: getTime('14:05')}).hasRecordChanges).toBe(false);
  });

  test.each([
    ['21:59', false],
    ['22:01', true],
  ])('an open-ended event past `expires` changes its record once an hour: at %s, %s', (clockTime, expected) => {
    const alerts = [createAdvisory({ends: null})];
    const {records} = planPoll({alerts, now: getTime('21:01')});
    expect(planPoll({alerts, records, now: getTime(clockTime)}).hasRecordChanges).toBe(expected);
  });
});

describe('expiry', () => {
  test('a record is kept until 48 h after the end of its event', () => {
    expect(planPoll({alerts: [], records: WARNING_RECORDS, now: getTime('14:14', 21)}).records).toHaveLength(1);
  });

  test('a record is removed 48 h after the end of its event', () => {
    expect(planPoll({alerts: [], records: WARNING_RECORDS, now: getTime('14:15', 21)})).toMatchObject({
      records: [],
      hasRecordChanges: true,
    });
  });

  test('an event number notifies again in the next year', () => {
    const alerts = [createWarning({id: 'nextYear', ends: '2027-05-19T14:15:00-05:00'})];
    const now = Date.parse('2027-05-19T13:41:00-05:00');
    expect(planPoll({alerts, records: WARNING_RECORDS, now}).notifications).toHaveLength(1);
  });

  test.each([
    ['extended daily', day => ({id: `day${day}`, ends: getTimestamp('20:00', day)})],
    ['open-ended', () => ({ends: null})],
  ])('an event that is %s notifies once in a week', (_description, getOverrides) => {
    const polls = [19, 20, 21, 22, 23, 24, 25].map(day => ({
      alerts: [createAdvisory(getOverrides(day))],
      now: getTime('14:00', day),
    }));
    expect(replayPolls(polls)).toHaveLength(1);
  });
});

describe('limit', () => {
  test('the oldest record is removed beyond 200', () => {
    const {records} = planPoll({alerts: createStatements(200), records: WARNING_RECORDS});
    expect([records.length, records[0].alertId]).toEqual([200, 'statement0']);
  });

  test('more than 200 active alerts still notify once each', () => {
    const poll = {alerts: createStatements(205)};
    expect(replayPolls([poll, poll])).toHaveLength(205);
  });
});
