import {readRecording, TEMPLATE_TIME} from 'tests/recordings/readRecording';
import {planPoll, replayPolls} from 'tests/support/alertPolls';
import {createCountyZones} from 'tests/support/alerts';
import {createNotificationContent} from 'weather/alerts/notification/content';
import {parseAlertCollection} from 'weather/alerts/parsing/alertResponse';

function readAlerts(fileName) {
  return parseAlertCollection(readRecording(`nws/alerts/${fileName}`));
}

describe('21 messages of 7 tornado warnings, replayed at their `sent` times', () => {
  const messages = readAlerts('history-tornado-warnings-2026-11.json');
  const monitoredZones = ['CAC069', 'CAC047', 'FLC011', 'FLC099', 'FLC093'].map(createCountyZones);
  const pollTimes = messages.map(({sent}) => Date.parse(sent)).sort((first, second) => first - second);

  function replayMessages(isListed) {
    return replayPolls(
      pollTimes.map(now => ({
        alerts: messages.filter(({sent}) => isListed(Date.parse(sent), now)),
        monitoredZones,
        now,
      })),
    );
  }

  test.each([
    ['only the newest messages', (sentAt, now) => sentAt === now],
    ['all messages so far', (sentAt, now) => sentAt <= now],
  ])('give 8 notifications when each response has %s', (_description, isListed) => {
    expect(replayMessages(isListed).map(({alert}) => `${alert.vtec.eventKey} ${alert.threats.tornado}`)).toEqual([
      'KMTR.TO.W.0004 radarIndicated',
      'KHNX.TO.W.0005 radarIndicated',
      'KMFL.TO.W.0002 radarIndicated',
      'KMFL.TO.W.0003 radarIndicated',
      'KMFL.TO.W.0003 observed',
      'KMFL.TO.W.0004 radarIndicated',
      'KMLB.TO.W.0005 radarIndicated',
      'KMLB.TO.W.0006 radarIndicated',
    ]);
  });

  test('say in the fifth notification that the tornado is observed', () => {
    const notification = replayMessages((sentAt, now) => sentAt === now)[4];
    const {body} = createNotificationContent(notification, Date.parse(notification.alert.sent));
    expect(body).toBe('Tornado observed\nPalm Beach, FL\nUntil 6:30 PM EST');
  });
});

test('the Medina County civil emergency, which has only a SAME code, notifies TXC325', () => {
  const alerts = readAlerts('active-nationwide-2026-07-15.json');
  const {notifications} = planPoll({alerts, monitoredZones: [createCountyZones('TXC325')], now: TEMPLATE_TIME});
  expect(notifications.map(({alert}) => alert.event)).toContain('Civil Emergency Message');
});

test.each([
  ['the cancelled county WIC011', 'WIC011', []],
  ['the continued county WIC063', 'WIC063', ['Severe Thunderstorm Warning']],
])('a partial cancellation is applied to %s', (_description, county, expectedEvents) => {
  const alerts = readAlerts('history-test-cancel-update-2026-09-02.json');
  const now = Date.parse('2026-09-02T02:50:00-05:00');
  const {notifications} = planPoll({alerts, monitoredZones: [createCountyZones(county)], now});
  expect(notifications.map(({alert}) => alert.event)).toEqual(expectedEvents);
});
