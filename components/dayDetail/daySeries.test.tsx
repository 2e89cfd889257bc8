import {createPrecipitationSeries, createQuantitySeries} from 'components/dayDetail/daySeries';
import {createGrid, createHours} from 'tests/support/forecastSeries';

const US_UNITS = {tempUnit: 'F', windUnit: 'mph'};

function createUniformHours(overrides) {
  return createHours(2, [[0, 2, overrides]]);
}

test.each([
  [70, 'F', [65, 70, 75]],
  [0, 'F', [-5, 0, 5]],
  [-40, 'C', [-42, -40, -38]],
])('a flat line at %i °F lies inside the °%s ticks %j', (tempF, tempUnit, expected) => {
  expect(createQuantitySeries('Temperature', createUniformHours({tempF}), undefined, {tempUnit}).ticks).toEqual(
    expected,
  );
});

test('the wind axis starts at zero and encloses the gusts', () => {
  const grid = createGrid({windGustKmh: [[0, 2, 70]]});
  expect(createQuantitySeries('Wind', createHours(2), grid, US_UNITS).ticks).toEqual([0, 10, 20, 30, 40, 50]);
});

test('an hour beyond the gust layer has no gust', () => {
  const grid = createGrid({windGustKmh: [[0, 1, 32]]});
  expect(createQuantitySeries('Wind', createHours(2), grid, US_UNITS).points).toMatchObject([
    {text: 'S 5 mph · gusts 20'},
    {text: 'S 5 mph', secondaryValue: null},
  ]);
});

test.each([
  [0, {value: 0, text: 'Calm'}],
  [null, {value: null, text: '—'}],
])('a wind speed of %j is the point %j', (windMph, expected) => {
  const {points} = createQuantitySeries('Wind', createUniformHours({windMph}), undefined, US_UNITS);
  expect(points[0]).toMatchObject(expected);
});

test('a missing chance of precipitation is not zero', () => {
  const {points} = createPrecipitationSeries(createUniformHours({precipPct: null}));
  expect(points[0]).toMatchObject({value: null, text: '—'});
});
