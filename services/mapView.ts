import type {ComponentType, ReactNode} from 'react';

import type {AlertPolygon} from 'types/alert';
import type {Coordinates} from 'types/location';
import type {MapBounds, MapCamera} from 'types/map';

export interface MapPolygon {
  id: string;
  rings: AlertPolygon;
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
  /** Positive, because the overlay has 0. Of overlapping polygons, the highest receives a press. */
  zIndex: number;
  onPress: () => void;
}

export interface MapMarker {
  coordinates: Coordinates;
  /** Centered on `coordinates`. */
  view: ReactNode;
  /** Called on a platform where the marker intercepts presses on the polygons below it. */
  onPress: () => void;
}

export interface MapOverlayProps {
  /** A Web Mercator image from the `ImageFileStore`. */
  uri: string;
  /** Must not cross the antimeridian. */
  bounds: MapBounds;
  opacity: number;
}

/** The heights, in points, that controls cover. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** A north-up map that fills its parent and zooms between `MIN_ZOOM` and `MAX_ZOOM`. */
export interface MapViewProps {
  /** The map moves to `camera` whenever it is a new object. */
  camera: MapCamera;
  /** The camera's center and the provider's logo lie inside the padding. */
  padding?: MapPadding;
  marker: MapMarker | null;
  polygons: MapPolygon[];
  /** Receives the map's overlay component, so that the image can change without a render of the map. */
  renderOverlay?: (Overlay: ComponentType<MapOverlayProps>) => ReactNode;
  /** Called when the camera has stopped, with the bounds inside the padding. */
  onBoundsChange?: (bounds: MapBounds) => void;
}
