import {getRecordedTimeZone, readForecast, readHourlyForecast} from 'tests/recordings/recordedForecasts';
import {listResponses} from 'tests/recordings/recordedResponses';
import {addLocalDays} from 'utils/time';
import {groupForecastDays} from 'weather/forecastDays';
import {getChartHours} from 'weather/hourly';

/** Groups a recorded forecast at the start of its first period. */
async function groupRecording(name) {
  const periods = await readForecast(name);
  const now = Date.parse(periods[0].startTime);
  return {periods, now, days: groupForecastDays(periods, now, getRecordedTimeZone(name))};
}

describe.each(listResponses('forecast').map(({name}) => name))('%s', name => {
  test('every period belongs to one day, in order', async () => {
    const {periods, days} = await groupRecording(name);
    expect(days.flatMap(day => [day.dayPeriod, day.nightPeriod]).filter(Boolean)).toEqual(periods);
  });

  test('the dates are consecutive', async () => {
    const {days} = await groupRecording(name);
    expect(days.map(day => day.localDate)).toEqual(days.map((_, index) => addLocalDays(days[0].localDate, index)));
  });

  test('the first narrative has the title that NWS gave it', async () => {
    const {periods, days} = await groupRecording(name);
    expect(periods[0].isDaytime ? days[0].dayTitle : days[0].nightTitle).toBe(periods[0].name);
  });
});

test("Linn's Overnight is separate from the day and night that start on the same date", async () => {
  const {days} = await groupRecording('linn');
  expect(days.slice(0, 2)).toMatchObject([
    {name: 'Overnight', highF: null, lowF: 75},
    {name: 'Today', highF: 99, lowF: 76},
  ]);
});

test("Tulsa's week has Tonight first, Thanksgiving as Thursday, and no last low", async () => {
  const {days} = await groupRecording('tulsa');
  expect(days.map(day => [day.name, day.highF, day.lowF])).toEqual([
    ['Tonight', null, 49],
    ['Sunday', 53, 33],
    ['Monday', 52, 30],
    ['Tuesday', 47, 26],
    ['Wednesday', 48, 27],
    ['Thursday', 51, 29],
    ['Friday', 53, 32],
    ['Saturday', 59, null],
  ]);
});

test("Phoenix's Friday names the night that supplies its chance", async () => {
  const {days} = await groupRecording('phoenix');
  expect(days[1]).toMatchObject({name: 'Friday', precipPct: 26, text: 'Sunny, then Chance Thunderstorms'});
});

test.each([
  ['san-antonio', '2021-11-06', 31, false],
  ['san-antonio', '2021-11-07', 31, false],
  ['san-antonio', '2021-11-08', 30, false],
  ['leavenworth', '2026-10-31', 19, true],
])('the chart of %s on %s has %d hours', async (name, localDate, hourCount, isTruncated) => {
  const {days, now} = await groupRecording(name);
  const {chartWindow} = days.find(day => day.localDate === localDate);
  const chart = getChartHours(await readHourlyForecast(name), chartWindow, now);
  expect([chart.hours.length, chart.isTruncated]).toEqual([hourCount, isTruncated]);
});
