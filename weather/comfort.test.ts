import fc from 'fast-check';

import {getComfort} from 'weather/comfort';

test.each([
  ['Dry', -30, 49],
  ['Comfortable', 50, 54],
  ['Pleasant', 55, 59],
  ['Sticky', 60, 64],
  ['Humid', 65, 69],
  ['Oppressive', 70, 74],
  ['Miserable', 75, 90],
])('%s covers dew points from %d to %d °F', (label, minF, maxF) => {
  expect([getComfort(minF).label, getComfort(maxF).label]).toEqual([label, label]);
});

test('the label follows the dew point as it is displayed', () => {
  expect(getComfort(64.6).label).toBe('Humid');
});

test.each([
  [-30, 0],
  [62, 0.5],
  [90, 1],
])('a dew point of %d °F has position %d', (dewpointF, expected) => {
  expect(getComfort(dewpointF).position).toBe(expected);
});

test('the position lies in the segment of the label', () => {
  fc.assert(
    fc.property(fc.double({min: 20, max: 84, noNaN: true}), dewpointF => {
      const {index, position} = getComfort(dewpointF);
      expect(Math.floor(position * 7)).toBe(index);
    }),
    {seed: 1},
  );
});
