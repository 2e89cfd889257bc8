import {createViewport} from 'tests/support/radar';
import {findRadarRegion, isOtherRegionVisible, selectRadarRegion} from 'weather/radar/regions';

test.each([
  ['Tulsa', 36.15, -95.99, 'conus'],
  ['Key West', 24.56, -81.78, 'conus'],
  ['Ketchikan', 55.34, -131.65, 'alaska'],
  ['Honolulu', 21.31, -157.86, 'hawaii'],
  ['San Juan', 18.47, -66.11, 'carib'],
  ['Hagåtña', 13.48, 144.75, 'guam'],
  ['Saipan', 15.19, 145.75, 'guam'],
  ['Pago Pago', -14.28, -170.7, undefined],
  ['Adak', 51.87, -176.64, undefined],
])('%s at %d, %d is in region %s', (_, lat, lon, expectedId) => {
  expect(findRadarRegion({lat, lon})?.id).toBe(expectedId);
});

test.each([
  ['the region at the center wins over a larger one', {lat: 18.47, lon: -66.11}, 3, 'carib'],
  ['between regions, the largest visible one wins', {lat: 35, lon: -135}, 3, 'alaska'],
  ['Alaska is visible from the eastern hemisphere', {lat: 55, lon: 179}, 4, 'alaska'],
  ['a longitude above 180° lies in the western hemisphere', {lat: 60, lon: 190}, 7, 'alaska'],
  ['the open ocean has no region', {lat: 35, lon: -30}, 5, undefined],
])('%s', (_, center, zoom, expectedId) => {
  expect(selectRadarRegion(createViewport({center, zoom}))?.id).toBe(expectedId);
});

test.each([
  ['a viewport inside the overlap of two regions omits nothing', {lat: 25.77, lon: -80.19}, 7, false],
  ['a viewport that extends into the Caribbean omits its radar', {lat: 25.77, lon: -80.19}, 4, true],
  ['a viewport that extends into open ocean omits nothing', {lat: 13.48, lon: 144.75}, 5, false],
])('%s', (_, center, zoom, expected) => {
  expect(isOtherRegionVisible(findRadarRegion(center), createViewport({center, zoom}))).toBe(expected);
});
