import fc from 'fast-check';

import {createChartScale, getHourTicks, getValueTicks} from 'components/charts/axes';
import {HOUR_MS} from 'utils/time';
import {formatHour} from 'utils/timeFormat';

function createScale(hourOffsets, width, startTime = 0) {
  const points = hourOffsets.map(offset => ({time: startTime + offset * HOUR_MS}));
  return createChartScale({points, ticks: [-20, 0, 20]}, width, 100);
}

function getHourLabels(startTimestamp, hourCount, width) {
  const scale = createScale([0, hourCount - 1], width, Date.parse(startTimestamp));
  const format = {timeZone: 'America/Chicago', is24Hour: false};
  return getHourTicks(scale, 42, format.timeZone).map(time => formatHour(time, format));
}

describe('getValueTicks', () => {
  test.each([
    ['a summer day', [67, 88], [65, 70, 75, 80, 85, 90]],
    ['a wide range', [58, 91], [50, 60, 70, 80, 90, 100]],
    ['negative values', [-48, -37], [-50, -45, -40, -35]],
    ['values on both sides of zero', [-3, 4], [-5, 0, 5]],
    ['equal values on a tick', [70, 70], [70, 75]],
    ['hurricane gusts', [0, 165], [0, 50, 100, 150, 200]],
  ])('encloses %s in round numbers', (_, values, expected) => {
    expect(getValueTicks(values, 5)).toEqual(expected);
  });

  test('encloses any values in 2 to 6 ticks', () => {
    const valueLists = fc.array(
      fc.integer({min: -1000, max: 9000}).map(tenths => tenths / 10),
      {minLength: 1},
    );
    const property = fc.property(valueLists, fc.constantFrom(2, 5, 50), (values, minStep) => {
      const ticks = getValueTicks(values, minStep);
      expect([2, 3, 4, 5, 6]).toContain(ticks.length);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
    });
    fc.assert(property, {seed: 1});
  });
});

describe('createChartScale', () => {
  test('keeps the space of a missing hour', () => {
    expect(createScale([0, 1, 3], 200).getX(3 * HOUR_MS)).toBe(175);
  });

  test('centers a single hour', () => {
    expect(createScale([0], 200).getX(0)).toBe(100);
  });

  test('places the lowest tick at the bottom, also when it is negative', () => {
    expect([-20, 0, 20].map(createScale([0], 200).getY)).toEqual([100, 50, 0]);
  });
});

describe('getHourTicks', () => {
  test.each([
    ['a day', '2026-05-20T00:00-05:00', 30],
    ['a 23-hour day', '2026-03-08T00:00-06:00', 29],
    ['a 25-hour day', '2026-11-01T00:00-05:00', 31],
  ])('labels every sixth local hour of %s and its night', (_, start, hourCount) => {
    expect(getHourLabels(start, hourCount, 286)).toEqual(['12 AM', '6 AM', '12 PM', '6 PM', '12 AM']);
  });

  test('labels every hour when they fit', () => {
    expect(getHourLabels('2026-05-20T04:00-05:00', 2, 286)).toEqual(['4 AM', '5 AM']);
  });

  test('omits a last label that would reach the edge of the card', () => {
    expect(getHourLabels('2026-05-20T00:00-05:00', 25, 286)).toEqual(['12 AM', '6 AM', '12 PM', '6 PM']);
  });

  test('omits a label that the skipped hour would make overlap', () => {
    expect(getHourLabels('2026-03-08T00:00-06:00', 11, 165)).toEqual(['12 AM', '6 AM', '9 AM']);
  });
});
