import {createPushRequest} from 'relay/gorush/request';
import {planPoll} from 'tests/support/alertPolls';
import {createAdvisory, createWarning, NOW} from 'tests/support/alerts';
import {createNotificationContent, getCollapseId} from 'weather/alerts/notification/content';

function createEntry(platform, alert, monitoredZones) {
  const content = createNotificationContent(planPoll({alerts: [alert], monitoredZones}).notifications[0], NOW);
  const recipients = [{subscriptionId: '1', deviceToken: '0a1b'}];
  return createPushRequest({platform, recipients, content}, 'app.fairvane', NOW).notifications[0];
}

const COMMON_FIELDS = {
  tokens: ['0a1b'],
  title: 'Tornado Warning',
  message: 'Tulsa, OK\nUntil 2:15 PM CDT',
  priority: 'high',
  sound: 'default',
};

test('an iOS warning is time-sensitive and expires at its end', () => {
  expect(createEntry('ios', createWarning())).toEqual({
    ...COMMON_FIELDS,
    platform: 1,
    topic: 'app.fairvane',
    push_type: 'alert',
    collapse_id: getCollapseId('warning'),
    expiration: 1_779_218_100,
    interruption_level: 'time-sensitive',
    data: {body: {alertRecord: expect.any(String)}},
  });
});

test('an Android warning has the warning channel, a time to live and no topic', () => {
  const tag = getCollapseId('warning');

  expect(createEntry('android', createWarning())).toEqual({
    ...COMMON_FIELDS,
    platform: 2,
    android: {priority: 'high', ttl: '2040s', notification: {channel_id: 'warnings', tag}},
    data: {alertRecord: expect.any(String), tag},
  });
});

test('an iOS advisory does not interrupt a Focus', () => {
  expect(createEntry('ios', createAdvisory()).interruption_level).toBe('active');
});

test('the time to live is at most the 28 days that FCM accepts', () => {
  expect(createEntry('android', createAdvisory({ends: '2026-09-01T00:00:00-05:00'})).android.ttl).toBe('2419200s');
});

test('long text and 33 matching zones stay within 4 KB', () => {
  const zoneCodes = Array.from({length: 11}, (_value, index) => `OKZ${100 + index}`);
  const monitoredZones = zoneCodes.map(code => ({forecastZone: code, county: code.replace('Z', 'C'), fireZone: code}));
  const zones = {forecast: zoneCodes, county: monitoredZones.map(({county}) => county), fire: zoneCodes};
  const text = '🌪'.repeat(5000);
  const alert = createWarning({event: text, headline: `!${text}`, areaDesc: text, zones});

  expect(Buffer.byteLength(JSON.stringify(createEntry('ios', alert, monitoredZones)))).toBeLessThan(4096);
});
