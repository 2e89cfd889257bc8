import {getSkyKind} from 'weather/sky';

test.each([
  ['few', 'clear'],
  ['sct', 'clear'],
  ['bkn', 'overcast'],
  ['wind_ovc', 'overcast'],
  ['fzra', 'rain'],
  ['tsra_hi', 'storm'],
  ['blizzard', 'snow'],
  ['haze', 'fog'],
  ['dust', 'smoke'],
  [null, 'clear'],
])('the condition %s has the sky %s', (condition, expected) => {
  expect(getSkyKind(condition)).toBe(expected);
});
