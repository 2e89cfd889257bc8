import fc from 'fast-check';

import {createPeriods, createWindow, getTimeAtHour, getTimestampAtHour} from 'tests/support/forecastSeries';
import {getLocalDate, getStartOfLocalDate, MINUTE_MS} from 'utils/time';
import {getTemperatureRange, groupForecastDays} from 'weather/forecastDays';

const periods = createPeriods({dayCount: 3, overrides: [80, 50, 70, 0, 90, 60].map(tempF => ({tempF}))});

function groupDaysAtHour(hour, input = periods) {
  return groupForecastDays(input, getTimeAtHour(hour), 'America/Denver');
}

test('a day period supplies the high and the following night the low', () => {
  expect(groupDaysAtHour(9)).toMatchObject([
    {name: 'Today', localDate: '2026-05-19', highF: 80, lowF: 50, dayPeriod: periods[0], nightPeriod: periods[1]},
    {name: 'Wednesday', localDate: '2026-05-20', highF: 70, lowF: 0},
    {name: 'Thursday', localDate: '2026-05-21', highF: 90, lowF: 60},
  ]);
});

test("in the evening, Tonight has only a low and the location's date", () => {
  expect(groupDaysAtHour(23)[0]).toMatchObject({name: 'Tonight', localDate: '2026-05-19', highF: null, lowF: 50});
});

test("Overnight is its own row and does not supply the coming night's low", () => {
  const overnight = {...periods[1], name: 'Overnight', startTime: getTimestampAtHour(26)};
  expect(groupDaysAtHour(26.5, [overnight, periods[2], periods[3]])).toMatchObject([
    {name: 'Overnight', isOvernight: true, highF: null, lowF: 50},
    {name: 'Today', isOvernight: false, highF: 70, lowF: 0},
  ]);
});

test('a cached Tonight is Overnight after midnight', () => {
  expect(groupDaysAtHour(24, [{...periods[1], name: 'Tonight'}])[0].name).toBe('Overnight');
});

test('ended periods are dropped', () => {
  expect(groupDaysAtHour(54)).toMatchObject([{name: 'Today', localDate: '2026-05-21'}]);
});

test('a forecast that has ended has no days', () => {
  expect(groupDaysAtHour(78)).toEqual([]);
});

test('the last day has no low when its night is missing', () => {
  expect(groupDaysAtHour(9, periods.slice(0, -1)).at(-1)).toMatchObject({highF: 90, lowF: null, nightPeriod: null});
});

test("a day with a missing night does not take a later night's low", () => {
  expect(groupDaysAtHour(9, [periods[0], periods[3]])).toMatchObject([
    {name: 'Today', highF: 80, lowF: null},
    {name: 'Wednesday', highF: null, lowF: 0},
  ]);
});

test("a day's row combines its two periods", () => {
  const overrides = [{shortText: 'Sunny'}, {shortText: 'Snow', condition: 'snow', precipPct: 90}];
  expect(groupDaysAtHour(9, createPeriods({overrides}))[0]).toMatchObject({text: 'Sunny, then Snow', precipPct: 90});
});

test.each([9, 20, 27])('at hour %d the first row still has the id 2026-05-19', hour => {
  expect(groupDaysAtHour(hour)[0].id).toBe('2026-05-19');
});

test.each([
  [11.9, 0, {dayTitle: 'Today', nightTitle: 'Tonight'}],
  [12, 0, {dayTitle: 'This Afternoon', nightTitle: 'Tonight'}],
  [12, 1, {dayTitle: 'Wednesday', nightTitle: 'Wednesday Night'}],
  [27, 0, {nightTitle: 'Overnight'}],
  [27, 1, {dayTitle: 'Today', nightTitle: 'Tonight'}],
])('at hour %d the narratives of row %d have the titles %j', (hour, index, expected) => {
  expect(groupDaysAtHour(hour)[index]).toMatchObject(expected);
});

describe('chart window', () => {
  test("it runs from the day's midnight to the end of its night", () => {
    expect(groupDaysAtHour(9)[1].chartWindow).toEqual(createWindow(24, 54));
  });

  test('Overnight starts at the last midnight', () => {
    expect(groupDaysAtHour(27)[0].chartWindow).toEqual(createWindow(24, 30));
  });

  test('a day without a night ends at midnight', () => {
    expect(groupDaysAtHour(9, periods.slice(0, 3))[1].chartWindow).toEqual(createWindow(24, 48));
  });
});

test('amount windows start at the current hour and change at 06:00', () => {
  const windows = groupDaysAtHour(13.5).map(day => day.amountWindow);
  expect(windows).toEqual([createWindow(13, 30), createWindow(30, 54), createWindow(54, 78)]);
});

test('the temperature range spans every high and low', () => {
  expect(getTemperatureRange(groupDaysAtHour(20))).toEqual({minF: 0, maxF: 90});
});

test('there is no temperature range without days', () => {
  expect(getTemperatureRange([])).toBeNull();
});

describe('at any time, in any zone and across DST changes', () => {
  const forecastArbitrary = fc
    .record({
      timeZone: fc.constantFrom('America/New_York', 'America/Phoenix', 'America/Adak', 'Pacific/Guam'),
      firstDate: fc.constantFrom('2026-03-06', '2026-10-30', '2026-12-29'),
      minute: fc.nat(4 * 24 * 60),
    })
    .map(({timeZone, firstDate, minute}) => {
      const now = getStartOfLocalDate(firstDate, timeZone) + minute * MINUTE_MS;
      const input = createPeriods({firstDate, timeZone});
      return {input, now, timeZone, days: groupForecastDays(input, now, timeZone)};
    });
  const assertProperty = predicate => fc.assert(fc.property(forecastArbitrary, predicate), {seed: 1});

  test('each unended period appears once, in order', () => {
    assertProperty(({input, now, days}) => {
      const groupedPeriods = days.flatMap(day => [day.dayPeriod, day.nightPeriod]).filter(Boolean);
      expect(groupedPeriods).toEqual(input.filter(period => Date.parse(period.endTime) > now));
    });
  });

  test('the id is the date on which the night begins', () => {
    assertProperty(({timeZone, days}) => {
      expect(days.map(day => day.id)).toEqual(days.map(day => getLocalDate(day.nightPeriod.startTime, timeZone)));
    });
  });

  test('each amount window starts where the previous one ends', () => {
    assertProperty(({days}) => {
      const startTimes = days.slice(1).map(day => day.amountWindow.startMs);
      expect(startTimes).toEqual(days.slice(0, -1).map(day => day.amountWindow.endMs));
    });
  });
});
