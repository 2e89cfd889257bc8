import type {Coordinates} from 'types/location';
import {type MapBounds, type MapCamera, MAX_ZOOM, MIN_ZOOM, type Size, type Viewport} from 'types/map';
import {clampValue} from 'utils/math';

/** In Web Mercator (EPSG:3857) meters. `y` increases northward. */
export interface Point {
  x: number;
  y: number;
}

/** A rectangle in Web Mercator meters. */
export interface Extent {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

const EARTH_RADIUS_M = 6_378_137;
const WORLD_SIZE_M = 2 * Math.PI * EARTH_RADIUS_M;
/** At zoom 0. */
const WORLD_SIZE_POINTS = 256;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinates({lat, lon}: Coordinates): Point {
  return {
    x: EARTH_RADIUS_M * lon * RADIANS_PER_DEGREE,
    y: EARTH_RADIUS_M * Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)),
  };
}

export function unprojectPoint({x, y}: Point): Coordinates {
  return {
    lat: Math.atan(Math.sinh(y / EARTH_RADIUS_M)) / RADIANS_PER_DEGREE,
    lon: x / EARTH_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

export function projectBounds({west, south, east, north}: MapBounds): Extent {
  return getEnclosingExtent([projectCoordinates({lat: south, lon: west}), projectCoordinates({lat: north, lon: east})]);
}

export function unprojectExtent({minX, minY, maxX, maxY}: Extent): MapBounds {
  const southwest = unprojectPoint({x: minX, y: minY});
  const northeast = unprojectPoint({x: maxX, y: maxY});
  return {west: southwest.lon, south: southwest.lat, east: northeast.lon, north: northeast.lat};
}

export function getMetersPerPoint(zoom: number): number {
  return WORLD_SIZE_M / (WORLD_SIZE_POINTS * 2 ** zoom);
}

/** Returns the number of Web Mercator meters in one kilometer on the ground at `lat`. */
export function getMetersPerGroundKm(lat: number): number {
  return 1000 / Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Shifts `coordinates` by a multiple of 360° to within 180° of `referenceLon`. */
function unwrapCoordinates({lat, lon}: Coordinates, referenceLon: number): Coordinates {
  return {lat, lon: lon + 360 * Math.round((referenceLon - lon) / 360)};
}

/** Projects the `vertices` of one shape, which stays in one piece across the antimeridian. */
export function projectShape(vertices: Coordinates[]): Point[] {
  const referenceLon = vertices[0]?.lon ?? 0;
  return vertices.map(vertex => projectCoordinates(unwrapCoordinates(vertex, referenceLon)));
}

export function getEnclosingExtent(points: Point[]): Extent {
  const xValues = points.map(({x}) => x);
  const yValues = points.map(({y}) => y);
  return {
    minX: Math.min(...xValues),
    minY: Math.min(...yValues),
    maxX: Math.max(...xValues),
    maxY: Math.max(...yValues),
  };
}

export function createExtent({x, y}: Point, widthM: number, heightM: number): Extent {
  return {minX: x - widthM / 2, minY: y - heightM / 2, maxX: x + widthM / 2, maxY: y + heightM / 2};
}

function getExtentCenter({minX, minY, maxX, maxY}: Extent): Coordinates {
  return unprojectPoint({x: (minX + maxX) / 2, y: (minY + maxY) / 2});
}

export function getViewportExtent({center, zoom, width, height}: Viewport): Extent {
  const metersPerPoint = getMetersPerPoint(zoom);
  return createExtent(projectCoordinates(center), width * metersPerPoint, height * metersPerPoint);
}

/** Returns `viewport` in the copy of the world that is nearest to `extent`. */
export function unwrapViewport(viewport: Viewport, extent: Extent): Viewport {
  return {...viewport, center: unwrapCoordinates(viewport.center, getExtentCenter(extent).lon)};
}

/** Returns null when the extents have no area in common. */
export function intersectExtents(first: Extent, second: Extent): Extent | null {
  const minX = Math.max(first.minX, second.minX);
  const minY = Math.max(first.minY, second.minY);
  const maxX = Math.min(first.maxX, second.maxX);
  const maxY = Math.min(first.maxY, second.maxY);
  return minX < maxX && minY < maxY ? {minX, minY, maxX, maxY} : null;
}

export function isExtentInside(inner: Extent, outer: Extent): boolean {
  return inner.minX >= outer.minX && inner.minY >= outer.minY && inner.maxX <= outer.maxX && inner.maxY <= outer.maxY;
}

/** Returns the part of `extent` that `viewport` shows, also across the antimeridian, or null. */
export function getVisiblePart(extent: Extent, viewport: Viewport): Extent | null {
  return intersectExtents(extent, getViewportExtent(unwrapViewport(viewport, extent)));
}

export function clampZoom(zoom: number): number {
  return clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Returns the camera with the highest permitted zoom at which `extent` fits into `width` by `height` points. */
export function fitCamera(extent: Extent, {width, height}: Size): MapCamera {
  const metersPerPoint = Math.max((extent.maxX - extent.minX) / width, (extent.maxY - extent.minY) / height);
  return {center: getExtentCenter(extent), zoom: clampZoom(Math.log2(getMetersPerPoint(0) / metersPerPoint))};
}
