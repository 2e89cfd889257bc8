import type {Coordinates} from 'types/location';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 10;

/** In degrees. `west` is less than `east`, so across the antimeridian one of them lies beyond ±180. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapCamera {
  center: Coordinates;
  /** The world is `256 * 2 ** zoom` points wide. */
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle of `width` by `height` points around the camera's center. */
export interface Viewport extends MapCamera, Size {}
