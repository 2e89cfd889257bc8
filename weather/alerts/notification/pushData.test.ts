import {planPoll} from 'tests/support/alertPolls';
import {createWarning, createWarningUpdate, NOW} from 'tests/support/alerts';
import {createPushData, parsePushData, recordPush} from 'weather/alerts/notification/pushData';

/** Returns the record that the phone reads from the relay's push for `alert`. */
function receivePush(alert) {
  return parsePushData(createPushData(planPoll({alerts: [alert]}).notifications[0].record));
}

describe('parsePushData', () => {
  test('restores the record and ignores other keys', () => {
    const [record] = planPoll({alerts: [createWarning()]}).records;
    expect(parsePushData({...createPushData(record), tag: 'alert-1'})).toEqual(record);
  });

  test.each([undefined, {}, {alertRecord: 7}, {alertRecord: '{"alertId"'}, {alertRecord: '{"alertId":"a"}'}])(
    'gives null for %j',
    data => {
      expect(parsePushData(data)).toBeNull();
    },
  );
});

describe('recordPush', () => {
  const firstResult = recordPush([], receivePush(createWarning()), NOW);

  test('the first push is not a duplicate', () => {
    expect(firstResult.isDuplicate).toBe(false);
  });

  test('a replayed push is a duplicate and adds no record', () => {
    expect(recordPush(firstResult.records, receivePush(createWarning()), NOW)).toEqual({
      isDuplicate: true,
      records: firstResult.records,
    });
  });

  test('an escalation is not a duplicate', () => {
    const pushRecord = receivePush(createWarningUpdate({threats: {tornado: 'observed'}}));
    expect(recordPush(firstResult.records, pushRecord, NOW).isDuplicate).toBe(false);
  });

  test("a recorded push stops the phone's own check from notifying for an update", () => {
    expect(planPoll({alerts: [createWarningUpdate()], records: firstResult.records}).notifications).toEqual([]);
  });

  test("a push for an event that the phone's own check has notified is a duplicate", () => {
    const {records} = planPoll({alerts: [createWarningUpdate()]});
    expect(recordPush(records, receivePush(createWarning()), NOW).isDuplicate).toBe(true);
  });
});
