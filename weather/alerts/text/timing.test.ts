import fc from 'fast-check';

import {
  createAdvisory,
  createStatement,
  createWarning,
  getTime,
  getTimestamp,
  NOW,
  TULSA_TIME_FORMAT,
} from 'tests/support/alerts';
import {
  formatAlertTiming,
  formatIssuerTiming,
  formatRowTiming,
  formatTimeRemaining,
  getTimelineSpan,
} from 'weather/alerts/text/timing';

const FUTURE_ADVISORY = createAdvisory({
  expires: getTimestamp('15:00'),
  onset: getTimestamp('16:00'),
  ends: getTimestamp('07:00', 20),
});
const OPEN_ENDED_ADVISORY = createAdvisory({ends: null});

describe('formatAlertTiming', () => {
  test.each([
    ['an alert in progress', 'Until 2:15 PM', createWarning()],
    ['`expires` before `ends`', 'Until 8:00 PM', createAdvisory({expires: getTimestamp('15:45')})],
    ['`expires` before `onset`', 'Starts 4:00 PM, until 7:00 AM Wednesday', FUTURE_ADVISORY],
    ['no `ends` and no VTEC', 'Until 8:00 PM', createStatement()],
    ['no `ends` with VTEC', 'Until further notice', OPEN_ENDED_ADVISORY],
    ['a future open-ended event', 'Starts 4:00 PM, until further notice', {...FUTURE_ADVISORY, ends: null}],
    ['no end after the onset', 'Starts 9:00 PM', createStatement({onset: getTimestamp('21:00')})],
    ['a `sent` ahead of the clock', 'Until 2:15 PM', createWarning({sent: getTimestamp('13:42')})],
    ['an end at the next midnight', 'Until midnight tonight', createAdvisory({ends: getTimestamp('00:00', 20)})],
    ['an end at 12:00 AM Friday', 'Until midnight Thursday', createAdvisory({ends: getTimestamp('00:00', 22)})],
    ['an end at 12:00 AM May 28', 'Until midnight May 27', createAdvisory({ends: getTimestamp('00:00', 28)})],
    ['an end after midnight', 'Until 12:01 AM Wednesday', createAdvisory({ends: getTimestamp('00:01', 20)})],
    ['an ended alert', 'Ended 1:40 PM', createWarning({ends: getTimestamp('13:40')})],
    ['a cancellation', 'Ended 1:30 PM', createWarning({action: 'CAN'})],
  ])('for %s gives "%s"', (_description, expected, alert) => {
    expect(formatAlertTiming(alert, NOW, TULSA_TIME_FORMAT)).toBe(expected);
  });

  test("uses the location's time zone and the clock setting", () => {
    expect(formatAlertTiming(createWarning(), NOW, {timeZone: 'America/Denver', is24Hour: true})).toBe('Until 13:15');
  });
});

describe('formatIssuerTiming', () => {
  test.each([
    ['an end today', 'Until 2:15 PM CDT', {}],
    ["an end on the issuer's next day", 'Until 12:30 AM CDT Wednesday', {ends: getTimestamp('00:30', 20)}],
    ['an end on the next day in UTC only', 'Until 11:30 PM CDT', {ends: getTimestamp('23:30')}],
    ['a timestamp in UTC', 'Until 2:15 PM CDT', {ends: '2026-05-19T19:15:00+00:00'}],
    ["a civil authority's time zone", 'Until 2:15 PM CDT', {headline: 'Leave now', timeZoneAbbreviation: 'CDT'}],
    ['no abbreviation', 'Until 2:15 PM UTC-5', {headline: 'Leave now'}],
    ['no abbreviation and no offset', 'Until 7:15 PM UTC', {headline: 'Leave now', ends: '2026-05-19T19:15:00Z'}],
    ['an abbreviation for another offset', 'Until 1:15 PM UTC-6', {ends: '2026-05-19T13:15:00-06:00'}],
    ['Guam', 'Until 5:15 AM ChST', {headline: 'issued May 20 at 4:30AM ChST', ends: '2026-05-20T05:15:00+10:00'}],
  ])('for %s gives "%s"', (_description, expected, overrides) => {
    expect(formatIssuerTiming(createWarning(overrides), NOW, false)).toBe(expected);
  });

  test('names each side of a DST change by its own abbreviation', () => {
    const alert = createAdvisory({
      headline: 'Wind Advisory issued October 31 at 1:00PM CDT until November 1 at 9:00AM CST by NWS Tulsa OK',
      onset: '2026-10-31T22:00:00-05:00',
      ends: '2026-11-01T09:00:00-06:00',
    });
    expect(formatIssuerTiming(alert, Date.parse('2026-10-31T13:00:00-05:00'), false)).toBe(
      'Starts 10:00 PM CDT, until 9:00 AM CST Sunday',
    );
  });
});

describe('formatTimeRemaining', () => {
  test.each([
    ['2026-05-19T13:41:10-05:00', '1 min left'],
    ['2026-05-19T14:15:00-05:00', '34 min left'],
    ['2026-05-19T20:00:00-05:00', '6 h 19 min left'],
    ['2026-05-22T15:00:00-05:00', '3 days left'],
  ])('for an end at %s gives "%s"', (ends, expected) => {
    expect(formatTimeRemaining(createWarning({ends}), NOW)).toBe(expected);
  });

  test.each([
    ['a future', FUTURE_ADVISORY],
    ['an open-ended', OPEN_ENDED_ADVISORY],
    ['an ended', createWarning({ends: getTimestamp('13:41')})],
  ])('is null for %s alert', (_description, alert) => {
    expect(formatTimeRemaining(alert, NOW)).toBeNull();
  });
});

describe('formatRowTiming', () => {
  test.each([
    ['17:59', 'Until 8:00 PM'],
    ['18:00', 'Until 8:00 PM · 2 h left'],
  ])('at %s gives "%s"', (clockTime, expected) => {
    expect(formatRowTiming(createAdvisory(), getTime(clockTime), TULSA_TIME_FORMAT)).toBe(expected);
  });
});

describe('getTimelineSpan', () => {
  test.each([
    ['in progress for 6 h more', {start: 0, end: 0.25}, {}],
    [
      'from 3 h to 18 h ahead',
      {start: 0.125, end: 0.75},
      {onset: getTimestamp('17:00'), ends: getTimestamp('08:00', 20)},
    ],
    ['without an end', {start: 0, end: 1}, {ends: null}],
    ['beyond 24 h', {start: 1, end: 1}, {onset: getTimestamp('08:00', 21), ends: getTimestamp('20:00', 21)}],
  ])('for an alert %s gives %j', (_description, expected, overrides) => {
    expect(getTimelineSpan(createAdvisory(overrides), getTime('14:00'))).toEqual(expected);
  });

  test('is ordered and between 0 and 1 for any times', () => {
    const timestampArbitrary = fc.option(fc.integer({min: 16, max: 22}).map(day => getTimestamp('18:00', day)));
    fc.assert(
      fc.property(timestampArbitrary, timestampArbitrary, (onset, ends) => {
        const {start, end} = getTimelineSpan(createAdvisory({onset, ends}), NOW);
        expect(start).toBeGreaterThanOrEqual(0);
        expect(end).toBeGreaterThanOrEqual(start);
        expect(end).toBeLessThanOrEqual(1);
      }),
      {seed: 1},
    );
  });
});
