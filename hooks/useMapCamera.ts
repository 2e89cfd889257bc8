import {useMemo, useState} from 'react';

import type {MapPadding} from 'services/mapView';
import type {Coordinates} from 'types/location';
import type {MapBounds, MapCamera, Size, Viewport} from 'types/map';
import {getDistanceKm} from 'utils/coordinates';
import {fitCamera, projectBounds} from 'weather/radar/mercator';

/** Shows about 200 km to each side, which a storm crosses in three or four hours. */
const INITIAL_ZOOM = 7;
/** The position of a moving phone changes every minute, which must not undo the user's pan and zoom each time. */
const MAX_MARKER_DRIFT_KM = 15;

interface MapCameraControl {
  /** The `camera` prop of the map. */
  camera: MapCamera;
  /** Contains all that the map shows, also below the padding. */
  viewport: Viewport;
  handleBoundsChange: (bounds: MapBounds) => void;
  recenter: () => void;
}

function createCameras(center: Coordinates): {requested: MapCamera; actual: MapCamera} {
  const camera = {center, zoom: INITIAL_ZOOM};
  return {requested: camera, actual: camera};
}

/** Centers a map on `center` whenever that moves far. The viewport is known before the map reports it. */
export function useMapCamera(center: Coordinates, {width, height}: Size, {top, bottom}: MapPadding): MapCameraControl {
  const [{requested, actual}, setCameras] = useState(() => createCameras(center));
  const recenter = (): void => setCameras(createCameras(center));
  if (getDistanceKm(requested.center, center) > MAX_MARKER_DRIFT_KM) {
    recenter();
  }

  function handleBoundsChange(bounds: MapBounds): void {
    const camera = fitCamera(projectBounds(bounds), {width, height: height - top - bottom});
    setCameras(cameras => ({...cameras, actual: camera}));
  }

  // Unequal padding moves the camera's center away from the middle of the map.
  const viewportHeight = height + Math.abs(top - bottom);
  const viewport = useMemo(() => ({...actual, width, height: viewportHeight}), [actual, width, viewportHeight]);
  return {camera: requested, viewport, handleBoundsChange, recenter};
}
