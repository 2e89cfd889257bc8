import {planPoll} from 'tests/support/alertPolls';
import {createAdvisory, createEvacuation, createStatement, createWarning, getTime, NOW} from 'tests/support/alerts';
import {createNotificationContent} from 'weather/alerts/notification/content';

const LONG_ID = `urn:oid:2.49.0.1.840.0.${'a'.repeat(40)}.001.1`;

function getContent(alert, {monitoredZones, is24Hour} = {}) {
  const [notification] = planPoll({alerts: [alert], monitoredZones}).notifications;
  return createNotificationContent(notification, NOW, is24Hour);
}

test('names the event, the warned area with the monitored county first, and the end time', () => {
  expect(getContent(createWarning({areaDesc: 'Creek, OK; Tulsa, OK', counties: ['OKC037', 'OKC143']}))).toMatchObject({
    title: 'Tornado Warning',
    body: 'Tulsa, OK; Creek, OK\nUntil 2:15 PM CDT',
  });
});

test('names an emergency and its threats', () => {
  expect(getContent(createWarning({threats: {tornado: 'observed', damage: 'catastrophic'}}))).toMatchObject({
    title: 'Tornado Emergency',
    body: 'Tornado observed · Catastrophic damage threat\nTulsa, OK\nUntil 2:15 PM CDT',
  });
});

test("starts with a civil authority's own headline", () => {
  const alert = createEvacuation({headline: 'Levee breach', timeZoneAbbreviation: 'CDT'});
  expect(getContent(alert).body).toBe('Levee breach\nTulsa, OK\nUntil 8:00 PM CDT');
});

test('follows the 24-hour setting', () => {
  expect(getContent(createWarning(), {is24Hour: true}).body).toBe('Tulsa, OK\nUntil 14:15 CDT');
});

test.each([
  ['warning', 'warnings', true],
  ['watch', 'watches', false],
  ['advisory', 'advisories', false],
  ['outlook', 'outlooks', false],
  ['other', 'other-alerts', false],
])('category %s has channel %s and isTimeSensitive %s', (category, channelId, isTimeSensitive) => {
  expect(getContent(createStatement({category}))).toMatchObject({channelId, isTimeSensitive});
});

test('the collapse id of a 69-byte alert id fits in 64 bytes', () => {
  expect(getContent(createWarning({id: LONG_ID})).collapseId).toMatch(/^[\w-]{1,64}$/);
});

test('the collapse id depends on the alert id only', () => {
  const alerts = [createWarning({id: 'a'}), createAdvisory({id: 'a'}), createWarning({id: 'b'})];
  const [first, second, third] = alerts.map(alert => getContent(alert).collapseId);
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

test.each([
  ['its end', createWarning(), getTime('14:15')],
  ['24 h from now when it has no end', createWarning({ends: null}), getTime('13:41', 20)],
])("an alert's delivery deadline is %s", (_description, alert, expected) => {
  expect(getContent(alert).deliveryDeadline).toBe(expected);
});

test('very long text for 11 locations stays under 3 KB', () => {
  const counties = Array.from({length: 11}, (_value, index) => `OKC${100 + index}`);
  const monitoredZones = counties.map(county => ({forecastZone: 'OKZ060', county, fireZone: null}));
  const longText = '🌪'.repeat(5000);
  const alert = createWarning({id: LONG_ID, counties, event: longText, headline: `${longText}!`, areaDesc: longText});
  expect(Buffer.byteLength(JSON.stringify(getContent(alert, {monitoredZones})))).toBeLessThan(3000);
});
