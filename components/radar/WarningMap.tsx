import type {ReactNode} from 'react';

import {LocationMarker} from 'components/radar/LocationMarker';
import {useNativeViews} from 'hooks/useNativeViews';
import type {MapPolygon, MapViewProps} from 'services/mapView';
import {type MapColors, useMapColors} from 'theme/mapColors';
import type {Alert} from 'types/alert';
import type {Coordinates} from 'types/location';
import {isEmergency} from 'weather/alerts/text/labels';
import {isInsideWarnedPolygon} from 'weather/alerts/warnedArea';
import {getMapPriority} from 'weather/radar/warnings';

const FILL_ALPHA_HEX = '24';

interface WarningMapProps extends Omit<MapViewProps, 'marker' | 'polygons'> {
  /** Highest priority first. */
  alerts: Alert[];
  coordinates: Coordinates | null;
  onAlertPress?: (alert: Alert) => void;
}

/** Returns each polygon of `alert` twice: a wide casing, and the colored outline above it. */
function createPolygons(alert: Alert, colors: MapColors, onPress: () => void): MapPolygon[] {
  const color = isEmergency(alert) ? colors.emergency : colors.warning;
  const strokeWidth = alert.severity === 'Extreme' ? 3.5 : 2;
  const zIndex = 2 * getMapPriority(alert);
  const outline = {strokeColor: color, strokeWidth, fillColor: color + FILL_ALPHA_HEX, zIndex};
  const casing = {
    strokeColor: colors.casing,
    strokeWidth: strokeWidth + 2,
    fillColor: `${color}00`,
    zIndex: zIndex - 1,
  };
  return alert.polygons.flatMap((rings, index) => [
    {id: `${alert.id}/${index}/casing`, rings, onPress, ...casing},
    {id: `${alert.id}/${index}/outline`, rings, onPress, ...outline},
  ]);
}

/** A map with the polygons of `alerts` and a marker at `coordinates`. It renders nothing in a build without a map. */
export function WarningMap({alerts, coordinates, onAlertPress, ...props}: WarningMapProps): ReactNode {
  const {MapView} = useNativeViews();
  const colors = useMapColors();

  function pressAlertAt(point: Coordinates): void {
    const alert = alerts.find(candidate => isInsideWarnedPolygon(candidate, point));
    if (alert) {
      onAlertPress?.(alert);
    }
  }

  const marker = coordinates && {coordinates, view: <LocationMarker />, onPress: () => pressAlertAt(coordinates)};
  const polygons = alerts.flatMap(alert => createPolygons(alert, colors, () => onAlertPress?.(alert)));
  return MapView && <MapView marker={marker} polygons={polygons} {...props} />;
}
