import {createRing} from 'tests/support/alerts';
import {geometrySchema} from 'weather/alerts/parsing/geometry';

const RING = createRing(-96, 36);

test('keeps each part of a MultiPolygon', () => {
  const coordinates = [[RING], [createRing(-98, 36)]];
  expect(geometrySchema.parse({type: 'MultiPolygon', coordinates})).toEqual(coordinates);
});

test('closes an open ring', () => {
  expect(geometrySchema.parse({type: 'Polygon', coordinates: [RING.slice(0, -1)]})).toEqual([[RING]]);
});

test('drops altitudes', () => {
  const coordinates = [RING.map(position => [...position, 0])];
  expect(geometrySchema.parse({type: 'Polygon', coordinates})).toEqual([[RING]]);
});

test.each([
  ['null', null],
  ['a Point', {type: 'Point', coordinates: [-96, 36]}],
  ['a polygon without rings', {type: 'Polygon', coordinates: []}],
  ['a ring of two positions', {type: 'Polygon', coordinates: [RING.slice(0, 2)]}],
  ['swapped axes', {type: 'Polygon', coordinates: [createRing(36, -96)]}],
])('gives no polygons for %s', (_description, geometry) => {
  expect(geometrySchema.parse(geometry)).toEqual([]);
});
