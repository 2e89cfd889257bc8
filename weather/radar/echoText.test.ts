import {describeEchoes} from 'weather/radar/echoText';

const createEcho = (dbz, distanceKm, bearingDeg = 270) => ({dbz, distanceKm, bearingDeg});

test.each([
  ['no echo', [], 'The radar shows no precipitation within 50 mi.'],
  ['an echo below 10 dBZ', [createEcho(9, 1)], 'The radar shows no precipitation within 50 mi.'],
  ['a distant light echo', [createEcho(10, 32, 45)], 'Light precipitation 20 mi to the northeast.'],
  ['a near moderate echo', [createEcho(30, 1)], 'Moderate precipitation overhead.'],
  ['light and heavy echoes overhead', [createEcho(20, 1), createEcho(40, 2)], 'Heavy precipitation overhead.'],
  [
    'a storm behind light rain',
    [createEcho(20, 1), createEcho(35, 8), createEcho(50, 16)],
    'Light precipitation overhead. Heavy precipitation 10 mi to the west.',
  ],
])('describes %s', (_, echoes, expectedText) => {
  expect(describeEchoes(echoes, 'mph')).toBe(expectedText);
});

test('distances follow the wind unit', () => {
  expect(describeEchoes([createEcho(45, 32)], 'kmh')).toBe('Heavy precipitation 32 km to the west.');
});
