import {getEditDistance} from 'geocoding/editDistance';

test.each([
  ['tucson', 0],
  ['tuscon', 1],
  ['tuson', 1],
  ['tucsonn', 1],
  ['tukson', 1],
  ['tuscan', 2],
  ['toosan', Infinity],
  ['tuc', Infinity],
])('with a maxDistance of 2, %j is at distance %d from "tucson"', (source, expectedDistance) => {
  expect(getEditDistance(source, 'tucson', 2)).toBe(expectedDistance);
});
