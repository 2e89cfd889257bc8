import {createPng} from 'tests/support/radar';
import {findNearbyEchoes, getSearchArea} from 'weather/radar/echoes';
import {createExtent, isExtentInside, projectCoordinates} from 'weather/radar/mercator';

// At this latitude, 1 km on the ground is 2,000 Web Mercator meters.
const CENTER = {lat: 60, lon: -150};
const RED = [253, 0, 0];

/** Searches an image of 21 by 21 pixels of 10 km, whose middle pixel is at 10, 10. */
function findEchoes(...pixels) {
  return findNearbyEchoes(createPng(21, pixels), createExtent(projectCoordinates(CENTER), 420_000, 420_000), CENTER);
}

test('a transparent image has no echoes', () => {
  expect(findEchoes()).toEqual([]);
});

test.each([
  [13, 10, 30, 90],
  [10, 12, 20, 180],
  [6, 7, 50, 307],
])('the pixel at column %d, row %d is %d km away at %d°', (column, row, distanceKm, bearingDeg) => {
  expect(findEchoes([column, row, RED])).toEqual([
    {dbz: 50, distanceKm: expect.closeTo(distanceKm), bearingDeg: expect.closeTo(bearingDeg, 0)},
  ]);
});

test('echoes are ordered by distance', () => {
  const echoes = findEchoes([10, 3, RED], [10, 11, RED]);

  expect(echoes.map(({distanceKm}) => Math.round(distanceKm))).toEqual([10, 70]);
});

test('a pixel 90 km away is outside the search radius', () => {
  expect(findEchoes([10, 1, RED])).toEqual([]);
});

test.each([
  ['olive between green and yellow', [161, 176, 3], 38],
  ['the pale gray of clear air', [209, 211, 180], -10],
  ['the white of hail', [254, 252, 255], 60],
])('%s %j is %d dBZ', (_, rgb, expectedDbz) => {
  expect(findEchoes([10, 10, rgb])[0].dbz).toBe(expectedDbz);
});

test('the search area contains the whole radius', () => {
  const radiusExtent = createExtent(projectCoordinates(CENTER), 320_000, 320_000);

  expect(isExtentInside(radiusExtent, getSearchArea(CENTER).extent)).toBe(true);
});
