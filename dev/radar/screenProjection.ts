import {getModulo} from 'dev/providers/math';
import type {Outline} from 'dev/radar/outlines';
import type {Coordinates} from 'types/location';
import type {MapCamera, Viewport} from 'types/map';
import {clampValue} from 'utils/math';
import {
  clampZoom,
  createExtent,
  type Extent,
  getMetersPerPoint,
  getViewportExtent,
  getVisiblePart,
  type Point,
  projectCoordinates,
  unprojectPoint,
  unwrapViewport,
} from 'weather/radar/mercator';

/** In points, from the top left corner of the map. */
export interface ScreenPoint {
  left: number;
  top: number;
}

const MAX_CENTER_LATITUDE = 75;

/** Returns a function that locates the points of `extent` on the screen. */
export function createScreenProjection(viewport: Viewport, extent: Extent): (point: Point) => ScreenPoint {
  const {minX, maxY} = getViewportExtent(unwrapViewport(viewport, extent));
  const metersPerPoint = getMetersPerPoint(viewport.zoom);
  return ({x, y}) => ({left: (x - minX) / metersPerPoint, top: (maxY - y) / metersPerPoint});
}

export function getScreenPoint(coordinates: Coordinates, viewport: Viewport): ScreenPoint {
  const point = projectCoordinates(coordinates);
  return createScreenProjection(viewport, createExtent(point, 0, 0))(point);
}

/** Returns the SVG path data of the visible `outlines`. */
export function formatPath(outlines: Outline[], viewport: Viewport): string {
  return outlines
    .filter(({extent}) => getVisiblePart(extent, viewport))
    .map(({points, extent}) => {
      const screenPoints = points.map(createScreenProjection(viewport, extent));
      return `M${screenPoints.map(({left, top}) => `${left.toFixed(1)} ${top.toFixed(1)}`).join('L')}Z`;
    })
    .join('');
}

/** Moves the center of `camera` by a distance on the screen. */
export function moveCamera({center, zoom}: MapCamera, {left, top}: ScreenPoint): MapCamera {
  const {x, y} = projectCoordinates(center);
  const {lat, lon} = unprojectPoint({x: x + left * getMetersPerPoint(zoom), y: y - top * getMetersPerPoint(zoom)});
  return {
    center: {lat: clampValue(lat, -MAX_CENTER_LATITUDE, MAX_CENTER_LATITUDE), lon: getModulo(lon + 180, 360) - 180},
    zoom,
  };
}

/** Zooms around the point that lies at `offset` from the center. */
export function zoomCamera(camera: MapCamera, zoomChange: number, offset: ScreenPoint): MapCamera {
  const {center} = moveCamera(camera, offset);
  return moveCamera({center, zoom: clampZoom(camera.zoom + zoomChange)}, {left: -offset.left, top: -offset.top});
}
