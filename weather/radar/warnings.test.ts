import {
  createEvacuation,
  createRing,
  createStatement,
  createWarning,
  createWarningUpdate,
  getIds,
  POLYGONS_OVER_TULSA,
} from 'tests/support/alerts';
import {createViewport} from 'tests/support/radar';
import {fitCameraToAlert, isAlertInViewport, selectMapWarnings} from 'weather/radar/warnings';

const SIZE = {width: 300, height: 120};

test('only warnings with a polygon are drawn', () => {
  const alerts = [createStatement({polygons: POLYGONS_OVER_TULSA}), createEvacuation(), createWarning()];

  expect(getIds(selectMapWarnings([], alerts))).toEqual(['warning']);
});

test('an event in both responses is drawn once', () => {
  expect(getIds(selectMapWarnings([createWarning()], [createWarningUpdate()]))).toEqual(['update']);
});

test('an emergency precedes a tornado, which precedes a thunderstorm and a flood', () => {
  const alerts = [
    createWarning({id: 'flood', event: 'Flood Warning'}),
    createWarning({id: 'tornado'}),
    createWarning({id: 'emergency', event: 'Flash Flood Warning', threats: {damage: 'catastrophic'}}),
    createWarning({id: 'thunderstorm', event: 'Severe Thunderstorm Warning'}),
  ];

  expect(getIds(selectMapWarnings(alerts, []))).toEqual(['emergency', 'tornado', 'thunderstorm', 'flood']);
});

test.each([
  ['around the viewport', {lat: 36.5, lon: -95.5}, true],
  ['beside the viewport', {lat: 36.5, lon: -97}, false],
])('a polygon %s at %j is in it: %s', (_, center, expected) => {
  expect(isAlertInViewport(createWarning(), createViewport({center, zoom: 10}))).toBe(expected);
});

test.each([
  ['without a marker the camera is centered on the polygon', null, -95.5],
  ['the camera includes a marker near the polygon', {lat: 36.5, lon: -97}, -96],
  ['the camera omits a distant marker', {lat: 39.7, lon: -105}, -95.5],
])('%s', (_, marker, expectedLon) => {
  expect(fitCameraToAlert(createWarning(), marker, SIZE).center.lon).toBeCloseTo(expectedLon);
});

test('a marker across the antimeridian does not zoom out to the world', () => {
  const alert = createWarning({polygons: [[createRing(178.5, 51)]]});

  expect(fitCameraToAlert(alert, {lat: 51.5, lon: -179.5}, SIZE).zoom).toBeCloseTo(6.7, 1);
});
