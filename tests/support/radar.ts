import {encode} from 'fast-png';

import {TULSA_COORDINATES} from 'tests/support/alerts';

/** The map of a phone, over Tulsa. */
export function createViewport(overrides = {}) {
  return {center: TULSA_COORDINATES, zoom: 7, width: 390, height: 780, ...overrides};
}

/** Returns a square RGBA file that is transparent except for `pixels`, each `[column, row, rgb]`. */
export function createPng(size = 1, pixels = []) {
  const data = new Uint8Array(4 * size * size);
  pixels.forEach(([column, row, rgb]) => data.set([...rgb, 255], 4 * (row * size + column)));
  return encode({width: size, height: size, data}).slice().buffer;
}
