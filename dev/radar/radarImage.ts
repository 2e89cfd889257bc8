import {encode} from 'fast-png';

import type {Storm} from 'dev/radar/storms';
import type {Size} from 'types/map';
import {type Extent, intersectExtents} from 'weather/radar/mercator';
import {REFLECTIVITY_LEVELS} from 'weather/radar/reflectivity';

const MIN_DBZ = 9;
const MAX_DBZ = 59;
const TRANSPARENT = [0, 0, 0, 0];
const PALETTE = [TRANSPARENT, ...REFLECTIVITY_LEVELS.filter(({dbz}) => dbz >= MIN_DBZ).map(({rgb}) => [...rgb, 255])];

interface Raster extends Size {
  extent: Extent;
  /** Indices into `PALETTE`, row by row from the north. */
  data: Uint8Array;
}

function drawStorm({extent, width, height, data}: Raster, {extent: stormExtent, getDbz}: Storm): void {
  const part = intersectExtents(extent, stormExtent);
  if (!part) {
    return;
  }
  // Jest resolves each access to a global slowly, and the loop runs once per pixel.
  const {round, min, max} = Math;
  const pixelWidthM = (extent.maxX - extent.minX) / width;
  const pixelHeightM = (extent.maxY - extent.minY) / height;
  const firstColumn = round((part.minX - extent.minX) / pixelWidthM);
  const endColumn = round((part.maxX - extent.minX) / pixelWidthM);
  const firstRow = round((extent.maxY - part.maxY) / pixelHeightM);
  const endRow = round((extent.maxY - part.minY) / pixelHeightM);
  for (let row = firstRow; row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      const dbz = getDbz(extent.minX + (column + 0.5) * pixelWidthM, extent.maxY - (row + 0.5) * pixelHeightM);
      const index = row * width + column;
      data[index] = max(data[index] ?? 0, min(dbz, MAX_DBZ) - MIN_DBZ + 1);
    }
  }
}

/** Returns a PNG file. It is indexed, unlike the server's RGBA, because that encodes four times as fast. */
export function renderRadarImage(storms: Storm[], extent: Extent, {width, height}: Size): ArrayBuffer {
  const data = new Uint8Array(width * height);
  storms.forEach(storm => drawStorm({extent, width, height, data}, storm));
  return encode({width, height, data, channels: 1, palette: PALETTE}, {zlib: {level: 1}}).slice().buffer;
}
