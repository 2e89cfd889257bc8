import {getRecordedTimeZone, readForecast, readGridForecast} from 'tests/recordings/recordedForecasts';
import {createPeriods} from 'tests/support/forecastSeries';
import {DAY_MS, getLocalDate} from 'utils/time';
import {groupForecastDays} from 'weather/forecastDays';
import {describeAmount} from 'weather/format';
import {getMainAmount, getPrecipitationTotals} from 'weather/precipitationAmounts';

/** A grid starts before its forecast and ends after it, so these days are generated to span the whole grid. */
async function getDailyTotals(name) {
  const grid = await readGridForecast(name);
  const timeZone = getRecordedTimeZone(name);
  const now = Date.parse(grid.precipitationMm[0].startTime);
  const periods = createPeriods({dayCount: 11, firstDate: getLocalDate(now - DAY_MS, timeZone), timeZone});
  return groupForecastDays(periods, now, timeZone).flatMap(day => getPrecipitationTotals(grid, day.amountWindow) ?? []);
}

// The expected values are the sums of the raw layers. FGZ is Flagstaff.
test.each([
  ['FGZ', 'snowMm', 43.18],
  ['leavenworth', 'rainMm', 9.91],
  ['cedar-rapids', 'rainMm', 41.4],
  ['honolulu', 'rainMm', 0.51],
  ['linn', 'rainMm', 0.76],
  ['phoenix', 'rainMm', 20.57],
  ['san-juan', 'rainMm', 42.16],
  ['utqiagvik', 'snowMm', 7.62],
  ['fairbanks', 'rainMm', 0],
  ['fairbanks', 'snowMm', 0],
  ['san-antonio', 'rainMm', 0],
  ['san-antonio', 'snowMm', 0],
])('the daily amounts of %s sum to a %s of %d', async (name, field, expected) => {
  const dailyTotals = await getDailyTotals(name);
  expect(dailyTotals.reduce((sum, totals) => sum + totals[field], 0)).toBeCloseTo(expected);
});

test.each([
  ['leavenworth', 'Monday', '0.13 in of rain'],
  ['utqiagvik', 'Friday', '0.3 in of snow'],
])('the main amount of %s on %s is %s', async (name, dayName, expected) => {
  const periods = await readForecast(name);
  const days = groupForecastDays(periods, Date.parse(periods[0].startTime), getRecordedTimeZone(name));
  const amount = getMainAmount(await readGridForecast(name), days.find(day => day.name === dayName).amountWindow);
  expect(describeAmount(amount, 'F')).toBe(expected);
});
