import {createGrid, createHours, createWindow, getTimeAtHour} from 'tests/support/forecastSeries';
import {getChartHours, getCurrentHour, getGustMph, getUnendedHours} from 'weather/hourly';

const hourly = createHours(54);

test.each([13, 13.99])('at hour %d, the hours before 13:00 have ended', hour => {
  expect(getUnendedHours(hourly, getTimeAtHour(hour))).toEqual(hourly.slice(13));
});

test('the current hour is the one that contains now', () => {
  expect(getCurrentHour(hourly, getTimeAtHour(13.5))).toBe(hourly[13]);
});

test.each([-0.5, 54])('hour %d is outside the forecast and has no current hour', hour => {
  expect(getCurrentHour(hourly, getTimeAtHour(hour))).toBeNull();
});

test('a chart has the hours of its window', () => {
  expect(getChartHours(hourly, createWindow(24, 54), getTimeAtHour(13))).toEqual({
    hours: hourly.slice(24),
    isTruncated: false,
  });
});

test('a chart omits ended hours', () => {
  expect(getChartHours(hourly, createWindow(0, 30), getTimeAtHour(13.5)).hours).toEqual(hourly.slice(13, 30));
});

test('a chart is truncated when the forecast ends inside its window', () => {
  expect(getChartHours(hourly, createWindow(48, 78), getTimeAtHour(13))).toEqual({
    hours: hourly.slice(48),
    isTruncated: true,
  });
});

describe('gusts', () => {
  const grid = createGrid({
    windGustKmh: [
      [0, 3, 0],
      [3, 9, 48.28],
    ],
  });

  test.each([
    [2, 0],
    [3, 30],
    [8, 30],
  ])('hour %d takes the %d mph of its grid interval', (hour, expected) => {
    expect(getGustMph(grid, hourly[hour])).toBeCloseTo(expected);
  });

  test('an hour past the grid has no gust', () => {
    expect(getGustMph(grid, hourly[9])).toBeNull();
  });

  test('there is no gust without a grid', () => {
    expect(getGustMph(undefined, hourly[0])).toBeNull();
  });
});
