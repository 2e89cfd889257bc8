import {decode, toRGBA8} from 'upng-js';

import type {Coordinates} from 'types/location';
import {type ImageArea, selectImageArea} from 'weather/radar/imageArea';
import {type Extent, getMetersPerGroundKm, getMetersPerPoint, projectCoordinates} from 'weather/radar/mercator';
import {getReflectivityDbz} from 'weather/radar/reflectivity';

/** One opaque pixel of a radar image, relative to a location. */
export interface Echo {
  dbz: number;
  distanceKm: number;
  /** Clockwise from north. */
  bearingDeg: number;
}

/** 50 miles. */
export const SEARCH_RADIUS_KM = 80;
/** A pixel is 2 km wide or less. */
const SEARCH_ZOOM = 6;
const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;

/** Returns an area that contains the search radius around `center`, or null outside radar coverage. */
export function getSearchArea(center: Coordinates): ImageArea | null {
  const size = (2 * SEARCH_RADIUS_KM * getMetersPerGroundKm(center.lat)) / getMetersPerPoint(SEARCH_ZOOM);
  return selectImageArea({center, zoom: SEARCH_ZOOM, width: size, height: size});
}

/** Returns a function from a pixel index to its reflectivity, or to null for a transparent pixel. */
function createPixelReader(pixels: DataView): (index: number) => number | null {
  const dbzByColor = new Map<number, number>();
  return index => {
    const getChannel = (offset: number): number => pixels.getUint8(BYTES_PER_PIXEL * index + offset);
    if (getChannel(ALPHA_OFFSET) === 0) {
      return null;
    }
    const color = pixels.getUint32(BYTES_PER_PIXEL * index);
    const dbz = dbzByColor.get(color) ?? getReflectivityDbz([getChannel(0), getChannel(1), getChannel(2)]);
    dbzByColor.set(color, dbz);
    return dbz;
  };
}

function getBearingDeg(eastKm: number, northKm: number): number {
  const signedBearingDeg = (Math.atan2(eastKm, northKm) * 180) / Math.PI;
  return (signedBearingDeg + 360) % 360;
}

/** Returns the echoes within the search radius of `center`, nearest first. `png` shows `extent`. */
export function findNearbyEchoes(png: ArrayBuffer, extent: Extent, center: Coordinates): Echo[] {
  const image = decode(png);
  const [rgba] = toRGBA8(image) as [ArrayBuffer];
  const readDbz = createPixelReader(new DataView(rgba));
  const {minX, minY, maxX, maxY} = extent;
  const origin = projectCoordinates(center);
  const metersPerKm = getMetersPerGroundKm(center.lat);

  const echoes: Echo[] = [];
  for (let row = 0; row < image.height; row++) {
    const northKm = (maxY - ((row + 0.5) / image.height) * (maxY - minY) - origin.y) / metersPerKm;
    for (let column = 0; column < image.width; column++) {
      const eastKm = (minX + ((column + 0.5) / image.width) * (maxX - minX) - origin.x) / metersPerKm;
      const distanceKm = Math.hypot(eastKm, northKm);
      const dbz = distanceKm <= SEARCH_RADIUS_KM ? readDbz(row * image.width + column) : null;
      if (dbz !== null) {
        echoes.push({dbz, distanceKm, bearingDeg: getBearingDeg(eastKm, northKm)});
      }
    }
  }
  return echoes.sort((first, second) => first.distanceKm - second.distanceKm);
}
