import fc from 'fast-check';

import {addLocalDays, DAY_MS, getLocalDate, getStartOfLocalDate, MINUTE_MS} from 'utils/time';
import {formatDuration} from 'utils/timeFormat';
import {getDaylight, getSunMoon, getSunProgress, isSunUp} from 'weather/sunMoon';

const GRAND_CANYON = {lat: 36.08695, lon: -111.86464, timeZone: 'America/Phoenix'};
const WASHINGTON = {lat: 38.8894, lon: -77.0353, timeZone: 'America/New_York'};
const FAIRBANKS = {lat: 64.837, lon: -147.739, timeZone: 'America/Anchorage'};
const UTQIAGVIK = {lat: 71.2906, lon: -156.7886, timeZone: 'America/Anchorage'};
const GUAM = {lat: 13.4757, lon: 144.7489, timeZone: 'Pacific/Guam'};

function getSunMoonOnDate(location, localDate) {
  return getSunMoon(location, getStartOfLocalDate(localDate, location.timeZone), location.timeZone);
}

function convertToUtc(timestamp) {
  return new Date(timestamp).toISOString();
}

// The expected values are the US Naval Observatory's.
test.each(['00:30', '12:00', '23:30'])('at %s the events are those of the local date', clockTime => {
  const now = Date.parse(`2025-05-15T${clockTime}-07:00`);
  expect(getSunMoon(GRAND_CANYON, now, GRAND_CANYON.timeZone)).toMatchObject({
    sunrise: convertToUtc('2025-05-15T05:21-07:00'),
    sunset: convertToUtc('2025-05-15T19:27-07:00'),
    moonrise: convertToUtc('2025-05-15T22:47-07:00'),
    moonset: convertToUtc('2025-05-15T07:06-07:00'),
    polarState: null,
    phaseName: 'Waning Gibbous',
    illuminationPct: 91,
  });
});

test('the day length is the time from the displayed sunrise to the displayed sunset', () => {
  expect(formatDuration(getSunMoonOnDate(GRAND_CANYON, '2025-05-15').dayLengthMs)).toBe('14 h 6 min');
});

test("a sunset after midnight belongs to the previous morning's sunrise", () => {
  expect(getLocalDate(getSunMoonOnDate(FAIRBANKS, '2026-06-21').sunset, FAIRBANKS.timeZone)).toBe('2026-06-22');
});

test.each([
  ['day', '2026-06-21', DAY_MS],
  ['night', '2026-12-21', 0],
])('polar %s has no sunrise or sunset', (polarState, localDate, dayLengthMs) => {
  expect(getSunMoonOnDate(UTQIAGVIK, localDate)).toMatchObject({polarState, dayLengthMs, sunrise: null, sunset: null});
});

test('the first date of a polar day has a sunrise and no sunset', () => {
  expect(getSunMoonOnDate(UTQIAGVIK, '2026-05-10')).toMatchObject({sunrise: expect.any(String), sunset: null});
});

test.each([
  ['2024-01-03', 'Last Quarter'],
  ['2024-01-04', 'Waning Crescent'],
  ['2024-01-11', 'New Moon'],
  ['2024-01-12', 'Waxing Crescent'],
  ['2024-01-17', 'First Quarter'],
  ['2024-01-24', 'Waxing Gibbous'],
  ['2024-01-25', 'Full Moon'],
  ['2024-01-26', 'Waning Gibbous'],
])('the phase on %s in Washington is %s', (localDate, expected) => {
  expect(getSunMoonOnDate(WASHINGTON, localDate).phaseName).toBe(expected);
});

test('a date without a moonrise has null', () => {
  expect(getSunMoonOnDate(WASHINGTON, '2024-01-03').moonrise).toBeNull();
});

test('a moonrise in the first hour of a 25-hour date is found', () => {
  expect(getSunMoonOnDate(WASHINGTON, '2037-11-01').moonrise).toMatch(/^2037-11-01T04:/);
});

test.each([
  ['05:00', null],
  ['05:21', 0],
  ['12:24', 0.5],
  ['19:27', 1],
  ['20:00', null],
])("the sun's progress at %s is %s", (clockTime, expected) => {
  const sunMoon = getSunMoonOnDate(GRAND_CANYON, '2025-05-15');
  expect(getSunProgress(sunMoon, Date.parse(`2025-05-15T${clockTime}-07:00`))).toBe(expected);
});

test("the sun's progress continues after midnight until it sets", () => {
  const sunMoon = getSunMoonOnDate(FAIRBANKS, '2026-06-21');
  expect(getSunProgress(sunMoon, Date.parse('2026-06-21T00:20-08:00'))).toBeCloseTo(0.98);
});

test('the sun has no progress in polar night', () => {
  expect(getSunProgress(getSunMoonOnDate(UTQIAGVIK, '2026-12-21'), Date.parse('2026-12-21T13:00-09:00'))).toBeNull();
});

test.each([
  ['04:30', 'night'],
  ['05:00', 'twilight'],
  ['05:45', 'twilight'],
  ['06:15', 'day'],
  ['19:27', 'twilight'],
  ['20:15', 'night'],
])('with sunrise at 05:21 and sunset at 19:27, %s is %s', (clockTime, expected) => {
  expect(getDaylight(GRAND_CANYON, Date.parse(`2025-05-15T${clockTime}-07:00`))).toBe(expected);
});

describe('on any date', () => {
  const locationArbitrary = fc.constantFrom(GRAND_CANYON, WASHINGTON, FAIRBANKS, GUAM);
  const dateArbitrary = fc.nat(3650).map(dayCount => addLocalDays('2026-01-01', dayCount));
  const assertProperty = predicate => fc.assert(fc.property(locationArbitrary, dateArbitrary, predicate), {seed: 1});

  test('isSunUp changes at sunrise and at sunset', () => {
    assertProperty((location, localDate) => {
      const {sunrise, sunset} = getSunMoonOnDate(location, localDate);
      const times = [sunrise, sunset].map(Date.parse).flatMap(time => [time - MINUTE_MS, time + MINUTE_MS]);
      expect(times.map(time => isSunUp(location, time))).toEqual([false, true, true, false]);
    });
  });

  test('sunrise, moonrise and moonset fall on that date', () => {
    assertProperty((location, localDate) => {
      const {sunrise, moonrise, moonset} = getSunMoonOnDate(location, localDate);
      const dates = [sunrise, moonrise, moonset].filter(Boolean).map(time => getLocalDate(time, location.timeZone));
      expect([...new Set(dates)]).toEqual([localDate]);
    });
  });
});
