import {
  createRing,
  createStatement,
  createWarning,
  createZones,
  TULSA_COORDINATES,
  TULSA_ZONES,
} from 'tests/support/alerts';
import {isAddressedTo, isInsideWarnedPolygon} from 'weather/alerts/warnedArea';

describe('isAddressedTo', () => {
  test.each([
    ['its forecast zone', true, {forecast: ['OKZ060']}],
    ['its county', true, {county: ['OKC143']}],
    ['its fire zone', true, {fire: ['OKZ260']}],
    ['its state', true, {county: ['OKC000']}],
    ['the nation', true, {county: ['USC000']}],
    ['another county', false, {county: ['OKC037']}],
    ['another state', false, {county: ['TXC000']}],
    ['a fire zone with the code of its forecast zone', false, {fire: ['OKZ060']}],
  ])('for a location and an alert for %s is %s', (_description, expected, zones) => {
    expect(isAddressedTo(createStatement({zones: createZones(zones)}), TULSA_ZONES)).toBe(expected);
  });

  test('matches a statewide alert to a location without a county', () => {
    expect(isAddressedTo(createWarning({counties: ['OKC000']}), {...TULSA_ZONES, county: null})).toBe(true);
  });
});

describe('isInsideWarnedPolygon', () => {
  const alert = createWarning({polygons: [[createRing(-99, 36)], [createRing(-96, 36)]]});

  test.each([
    ['in the second polygon', true, TULSA_COORDINATES],
    ['on the boundary', true, {lat: 36, lon: -95.5}],
    ['between the polygons', false, {lat: 36.5, lon: -97}],
  ])('for a point %s is %s', (_description, expected, coordinates) => {
    expect(isInsideWarnedPolygon(alert, coordinates)).toBe(expected);
  });

  test('is false for an alert without polygons', () => {
    expect(isInsideWarnedPolygon(createStatement(), TULSA_COORDINATES)).toBe(false);
  });
});
