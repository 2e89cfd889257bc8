import fc from 'fast-check';

import {iconSchema} from 'network/nws/icon';
import {conditionCodeSchema} from 'types/condition';

test.each([
  ['https://api.weather.gov/icons/land/night/tsra_hi,20?size=medium', 'tsra_hi'],
  ['/icons/land/day/wind_sct?size=small', 'wind_sct'],
  ['/icons/land/day/ashfall', null],
  ['', null],
  [null, null],
  [undefined, null],
])('icon %j gives condition %s', (icon, expected) => {
  expect(iconSchema.parse(icon)).toBe(expected);
});

test.each([
  ['precipitation outranks cloud cover', 'sct/rain_showers,20', 'rain_showers'],
  ['the higher chance is chosen', 'rain,90/snow,100', 'snow'],
  ['the first is chosen for equal chances', 'rain,60/snow,60', 'rain'],
  ['a hazard outranks any chance', 'snow,100/blizzard', 'blizzard'],
  ['an unknown code is ignored', 'ashfall,90/fog', 'fog'],
])('of two conditions, %s', (_rule, segments, expected) => {
  expect(iconSchema.parse(`/icons/land/day/${segments}?size=medium`)).toBe(expected);
});

test('a condition code is recognized in every form of URL', () => {
  const urlParts = fc.record({
    origin: fc.constantFrom('', 'https://api.weather.gov'),
    timeOfDay: fc.constantFrom('day', 'night'),
    code: fc.constantFrom(...conditionCodeSchema.options),
    suffix: fc.constantFrom('', ',40', '?size=small', ',100?size=large'),
  });
  fc.assert(
    fc.property(urlParts, ({origin, timeOfDay, code, suffix}) => {
      expect(iconSchema.parse(`${origin}/icons/land/${timeOfDay}/${code}${suffix}`)).toBe(code);
    }),
    {seed: 1},
  );
});
