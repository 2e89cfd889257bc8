import type {Alert} from 'types/alert';
import type {Coordinates} from 'types/location';
import type {MapCamera, Size, Viewport} from 'types/map';
import {getDistanceKm} from 'utils/coordinates';
import {getEventKey} from 'weather/alerts/eventKey';
import {isEmergency} from 'weather/alerts/text/labels';
import {fitCamera, getEnclosingExtent, getVisiblePart, projectShape} from 'weather/radar/mercator';

/** The warnings that the weather service issues for a polygon, in ascending order of priority on a map. */
export const POLYGON_WARNING_EVENTS = [
  'Flood Warning',
  'Special Marine Warning',
  'Dust Storm Warning',
  'Snow Squall Warning',
  'Flash Flood Warning',
  'Severe Thunderstorm Warning',
  'Extreme Wind Warning',
  'Tornado Warning',
];

const MIN_MAP_PRIORITY = 1;
/** A map that included a more distant marker would make the polygon too small to read. */
const MAX_MARKER_DISTANCE_KM = 150;

/** Returns a positive integer. Where polygons overlap, the one with the highest priority is on top. */
export function getMapPriority(alert: Alert): number {
  // An unlisted event, such as a civil warning, has rank 0.
  const eventRank = POLYGON_WARNING_EVENTS.indexOf(alert.event) + 1;
  const emergencyOffset = isEmergency(alert) ? POLYGON_WARNING_EVENTS.length : 0;
  return MIN_MAP_PRIORITY + eventRank + emergencyOffset;
}

/**
 * Returns the warnings that have a polygon, highest priority first. `locationAlerts` add civil warnings, and keep the
 * location's own polygons on the map when the nationwide request fails.
 */
export function selectMapWarnings(nationwideAlerts: Alert[], locationAlerts: Alert[]): Alert[] {
  const locationEventKeys = new Set(locationAlerts.map(getEventKey));
  return [...locationAlerts, ...nationwideAlerts.filter(alert => !locationEventKeys.has(getEventKey(alert)))]
    .filter(({category, polygons}) => category === 'warning' && polygons.length > 0)
    .sort((first, second) => getMapPriority(second) - getMapPriority(first));
}

function getVertices({polygons}: Alert): Coordinates[] {
  return polygons.flat(2).map(([lon, lat]) => ({lat, lon}));
}

export function isAlertInViewport(alert: Alert, viewport: Viewport): boolean {
  return getVisiblePart(getEnclosingExtent(projectShape(getVertices(alert))), viewport) !== null;
}

/** Fits the polygons of `alert`, and `marker` unless it is distant, into `size`. `alert` must have a polygon. */
export function fitCameraToAlert(alert: Alert, marker: Coordinates | null, size: Size): MapCamera {
  const vertices = getVertices(alert);
  const isMarkerNear = marker && vertices.some(vertex => getDistanceKm(vertex, marker) <= MAX_MARKER_DISTANCE_KM);
  return fitCamera(getEnclosingExtent(projectShape(isMarkerNear ? [...vertices, marker] : vertices)), size);
}
