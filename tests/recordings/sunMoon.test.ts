import {readReferenceTable} from 'tests/recordings/readReferenceTable';
import {addLocalDays, HOUR_MS, MINUTE_MS} from 'utils/time';
import {getSunMoon} from 'weather/sunMoon';

const EVENT_NAMES = ['sunrise', 'sunset', 'moonrise', 'moonset'];
const POLAR_STATES = {always_up: 'day', always_down: 'night', '': null};

const usDays = readReferenceTable('usno_us_days');
const arcticDays = readReferenceTable('usno_arctic_days');
const allDays = [...usDays, ...arcticDays];

function getRowTime(row, clockTime) {
  return Date.parse(`${row.date}T${clockTime}Z`) - Number(row.utc_offset_hours) * HOUR_MS;
}

function getRowSunMoon(row) {
  const coordinates = {lat: Number(row.latitude), lon: Number(row.longitude)};
  // The sign in an Etc zone's name is the opposite of its UTC offset.
  return getSunMoon(coordinates, getRowTime(row, '12:00'), `Etc/GMT+${-Number(row.utc_offset_hours)}`);
}

function listEvents(days) {
  return days.flatMap(day => EVENT_NAMES.filter(event => day[event]).map(event => ({...day, event, time: day[event]})));
}

/** The tables list a sunset after midnight under its calendar date. The app lists it with the preceding sunrise. */
function getErrorMinutes(row) {
  const date = row.event === 'sunset' && row.time < '06:00' ? addLocalDays(row.date, -1) : row.date;
  return Math.abs(Date.parse(getRowSunMoon({...row, date})[row.event]) - getRowTime(row, row.time)) / MINUTE_MS;
}

test.each([
  ['US days', listEvents(usDays)],
  ['Arctic days', listEvents(arcticDays)],
  ['whole years', readReferenceTable('usno_rise_set_years')],
])('every rise and set in the Naval Observatory table of %s matches within 2 min', (_table, events) => {
  expect(events.length).toBeGreaterThan(0);
  expect(events.filter(event => getErrorMinutes(event) <= 2)).toEqual(events);
});

test('polar day and polar night match', () => {
  expect(allDays.map(day => getRowSunMoon(day).polarState)).toEqual(allDays.map(day => POLAR_STATES[day.sun_state]));
});

test.each(['moonrise', 'moonset'])('a date without a %s in the tables has none', event => {
  const days = allDays.filter(day => day[event] === '' && day.moon_state !== 'not_reported');
  expect(new Set(days.map(day => getRowSunMoon(day)[event]))).toEqual(new Set([null]));
});

test('illumination matches within 1 percentage point', () => {
  const days = allDays.filter(day => day.illumination_percent !== '');
  const errors = days.map(day => Math.abs(getRowSunMoon(day).illuminationPct - Number(day.illumination_percent)));
  expect(Math.max(...errors)).toBeLessThanOrEqual(1);
});

test.each(readReferenceTable('usno_moon_phases'))('$date_utc is the date of the $phase_name', row => {
  const time = Date.parse(`${row.date_utc}T${row.time_utc}Z`);
  expect(getSunMoon({lat: 0, lon: 0}, time, 'UTC').phaseName).toBe(row.phase_name);
});

// On the date of a principal phase, the table can have the adjacent crescent or gibbous name.
test('crescent and gibbous names match', () => {
  const isIntermediatePhase = name => /Crescent|Gibbous/.test(name);
  const days = usDays.filter(day => [day.phase_name, getRowSunMoon(day).phaseName].every(isIntermediatePhase));
  expect(days.length).toBeGreaterThan(300);
  expect(days.map(day => getRowSunMoon(day).phaseName)).toEqual(days.map(day => day.phase_name));
});
