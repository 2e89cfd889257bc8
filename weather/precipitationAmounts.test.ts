import fc from 'fast-check';

import {createGrid, createWindow} from 'tests/support/forecastSeries';
import {getMainAmount, getPrecipitationTotals, listAmounts} from 'weather/precipitationAmounts';

describe('totals', () => {
  const rainGrid = createGrid({
    precipitationMm: [
      [0, 2, 4],
      [2, 8, 12],
      [8, 20, 6],
    ],
  });

  test('an interval contributes in proportion to its overlap with the window', () => {
    expect(getPrecipitationTotals(rainGrid, createWindow(1, 12))).toEqual({
      window: createWindow(1, 12),
      rainMm: 16,
      snowMm: 0,
      iceMm: 0,
    });
  });

  test('the totals of adjacent windows sum to the total of the grid', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 1199}), minute => {
        const before = getPrecipitationTotals(rainGrid, createWindow(0, minute / 60));
        const after = getPrecipitationTotals(rainGrid, createWindow(minute / 60, 20));
        expect(before.rainMm + after.rainMm).toBeCloseTo(22);
      }),
      {seed: 1},
    );
  });

  test('the covered window ends where the grid does', () => {
    expect(getPrecipitationTotals(rainGrid, createWindow(6, 30)).window).toEqual(createWindow(6, 20));
  });

  test('liquid past the end of the snow layer is not reported as rain', () => {
    const grid = createGrid({
      precipitationMm: [
        [0, 6, 0],
        [6, 12, 10],
      ],
      snowMm: [[0, 6, 0]],
    });
    expect(getPrecipitationTotals(grid, createWindow(0, 12))).toMatchObject({window: createWindow(0, 6), rainMm: 0});
  });

  test.each([
    ['ends before the window', rainGrid],
    ['has no intervals', createGrid({})],
    ['is missing', undefined],
  ])('the totals are null, not zero, when the grid %s', (_case, grid) => {
    expect(getPrecipitationTotals(grid, createWindow(20, 44))).toBeNull();
  });

  test.each([
    ['dry snow', 200, 0, 0],
    ['wet snow', 60, 0, 0],
    ['rain with some snow', 20, 0, 8],
    ['freezing rain', 0, 6, 4],
  ])('10 mm of liquid as %s (snow %d mm, ice %d mm) includes %d mm of rain', (_case, snowMm, iceMm, rainMm) => {
    const grid = createGrid({precipitationMm: [[0, 6, 10]], snowMm: [[0, 6, snowMm]], iceMm: [[0, 6, iceMm]]});
    expect(getPrecipitationTotals(grid, createWindow(0, 6))).toMatchObject({rainMm, snowMm, iceMm});
  });

  test('later snow does not reduce earlier rain', () => {
    const grid = createGrid({
      precipitationMm: [
        [0, 6, 10],
        [6, 12, 10],
      ],
      snowMm: [
        [0, 6, 0],
        [6, 12, 200],
      ],
    });
    expect(getPrecipitationTotals(grid, createWindow(0, 12)).rainMm).toBe(10);
  });
});

test.each([
  [{rainMm: 5, snowMm: 150, iceMm: 0.254}, ['snow', 'rain', 'ice']],
  [{rainMm: 25, snowMm: 5, iceMm: 0}, ['rain', 'snow']],
  [{rainMm: 10, snowMm: 25, iceMm: 6}, ['ice', 'rain', 'snow']],
  [{rainMm: 0.2, snowMm: 2, iceMm: 0.1}, []],
])('the measurable amounts of %j rank as %j', (totals, expected) => {
  expect(listAmounts(totals).map(amount => amount.kind)).toEqual(expected);
});

describe('main amount', () => {
  const snowGrid = createGrid({
    precipitationMm: [
      [0, 12, 15],
      [12, 24, 0.1],
    ],
    snowMm: [
      [0, 12, 150],
      [12, 24, 0],
    ],
  });

  test('snow is reported as its depth, not its liquid equivalent', () => {
    expect(getMainAmount(snowGrid, createWindow(0, 24))).toEqual({kind: 'snow', depthMm: 150});
  });

  test('a negligible amount is omitted', () => {
    expect(getMainAmount(snowGrid, createWindow(12, 24))).toBeNull();
  });

  test('a partial total is omitted', () => {
    expect(getMainAmount(snowGrid, createWindow(6, 30))).toBeNull();
  });
});
