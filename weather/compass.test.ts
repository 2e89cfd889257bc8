import {getCompassPoint} from 'weather/compass';

test.each([
  [11, 'N', 'north'],
  [12, 'NNE', 'north-northeast'],
  [90, 'E', 'east'],
  [225, 'SW', 'southwest'],
  [348, 'NNW', 'north-northwest'],
  [349, 'N', 'north'],
  [360, 'N', 'north'],
])('the compass point of %d° is %s', (directionDeg, short, spoken) => {
  expect(getCompassPoint(directionDeg)).toEqual({short, spoken});
});
