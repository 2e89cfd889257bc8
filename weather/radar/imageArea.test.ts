import fc from 'fast-check';

import {createViewport} from 'tests/support/radar';
import {selectImageArea} from 'weather/radar/imageArea';
import {getVisiblePart, isExtentInside, projectBounds, unprojectExtent} from 'weather/radar/mercator';

const TULSA_AREA = selectImageArea(createViewport());

test('a phone at zoom 7 gets an image of 768 by 1024 pixels', () => {
  expect(TULSA_AREA).toMatchObject({region: {id: 'conus'}, zoom: 7, width: 768, height: 1024});
});

test('at the highest zoom, positions 60 km apart can share an area', () => {
  const southwestArea = selectImageArea(createViewport({center: {lat: 35.8, lon: -96.6}, zoom: 10}));
  const northeastArea = selectImageArea(createViewport({center: {lat: 36.25, lon: -96.1}, zoom: 10}));

  expect(northeastArea).toEqual(southwestArea);
});

test('a small pan across a tile boundary keeps the area', () => {
  const viewport = createViewport({center: {lat: 36.3, lon: -96.9}});

  expect(selectImageArea(viewport)).not.toEqual(TULSA_AREA);
  expect(selectImageArea(viewport, TULSA_AREA)).toBe(TULSA_AREA);
});

test('a pan beyond the image selects another area', () => {
  expect(selectImageArea(createViewport({center: {lat: 36, lon: -100}}), TULSA_AREA)).not.toEqual(TULSA_AREA);
});

test('zooming in selects a sharper image', () => {
  expect(selectImageArea(createViewport({zoom: 7.6}), TULSA_AREA).zoom).toBe(8);
});

test('zooming beyond the resolution of the mosaic keeps the area', () => {
  const area = selectImageArea(createViewport({zoom: 8}));

  expect(selectImageArea(createViewport({zoom: 10}), area)).toBe(area);
});

test('at zoom 3 the image is clipped to its region', () => {
  const {extent} = selectImageArea(createViewport({center: {lat: 13.48, lon: 144.75}, zoom: 3}));

  expect(Object.values(unprojectExtent(extent)).map(Math.round)).toEqual([140, 9, 150, 18]);
});

test('a viewport without a region has no area', () => {
  expect(selectImageArea(createViewport({center: {lat: 35, lon: -30}}), TULSA_AREA)).toBeNull();
});

test('every area covers the visible part of its region, within the antimeridian and 1,536 pixels', () => {
  const createRange = (min, max) => fc.integer({min: 100 * min, max: 100 * max}).map(value => value / 100);
  const center = fc.record({lat: createRange(0, 75), lon: createRange(-200, 200)});
  const property = fc.property(fc.record({center, zoom: createRange(3, 10)}), camera => {
    const viewport = createViewport(camera);
    const area = selectImageArea(viewport);
    fc.pre(area !== null);
    const {west, east} = unprojectExtent(area.extent);

    expect(isExtentInside(getVisiblePart(projectBounds(area.region.bounds), viewport), area.extent)).toBe(true);
    expect(Math.max(-west, east)).toBeLessThan(180);
    expect(Math.max(area.width, area.height)).toBeLessThanOrEqual(1536);
  });
  fc.assert(property, {seed: 1, numRuns: 300});
});
