import fc from 'fast-check';

import {createViewport} from 'tests/support/radar';
import {fitCamera, getViewportExtent, getVisiblePart, projectBounds, projectCoordinates} from 'weather/radar/mercator';

test.each([
  [0, 180, 20_037_508, 0],
  [45, -90, -10_018_754, 5_621_521],
])('latitude %d, longitude %d is at x %d, y %d', (lat, lon, x, y) => {
  expect(projectCoordinates({lat, lon})).toEqual({x: expect.closeTo(x, 0), y: expect.closeTo(y, 0)});
});

test('fitting the extent of a viewport restores its camera', () => {
  const center = fc.record({lat: fc.integer({min: -70, max: 70}), lon: fc.integer({min: -180, max: 180})});
  const property = fc.property(center, fc.double({min: 3, max: 10, noNaN: true}), ({lat, lon}, zoom) => {
    const viewport = createViewport({center: {lat, lon}, zoom});

    expect(fitCamera(getViewportExtent(viewport), viewport)).toEqual({
      center: {lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6)},
      zoom: expect.closeTo(zoom, 6),
    });
  });
  fc.assert(property, {seed: 1});
});

test.each([
  ['a point', {west: -96, south: 36, east: -96, north: 36}, 10],
  ['the world', {west: -180, south: -80, east: 180, north: 80}, 3],
])('fitting %s stops at the zoom limit', (_, bounds, expectedZoom) => {
  expect(fitCamera(projectBounds(bounds), {width: 390, height: 780}).zoom).toBe(expectedZoom);
});

test('an extent is visible from the other side of the antimeridian', () => {
  const extent = projectBounds({west: -179.5, south: 51, east: -179, north: 52});

  expect(getVisiblePart(extent, createViewport({center: {lat: 52, lon: 179.9}}))).toEqual(extent);
});
