import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';

import type {Alert} from 'types/alert';
import type {Coordinates, ZoneCodes} from 'types/location';

/**
 * A zone key is a code with its type, such as `fire:COZ240`: one code can denote both a forecast zone and a fire zone.
 * An alert is addressed to a location exactly when they share a key.
 */
export function getAlertZoneKeys({zones}: Alert): string[] {
  return Object.entries(zones).flatMap(([zoneType, codes]) => codes.map(code => `${zoneType}:${code}`));
}

/** Includes the keys of the location's whole state and of the nation. */
export function getLocationZoneKeys({forecastZone, county, fireZone}: ZoneCodes): string[] {
  const state = (county ?? forecastZone).slice(0, 2);
  return [
    `forecast:${forecastZone}`,
    ...(county ? [`county:${county}`] : []),
    ...(fireZone ? [`fire:${fireZone}`] : []),
    `county:${state}C000`,
    'county:USC000',
  ];
}

export function hasAnyZoneKey(zones: ZoneCodes, zoneKeys: readonly string[]): boolean {
  return getLocationZoneKeys(zones).some(zoneKey => zoneKeys.includes(zoneKey));
}

export function isAddressedTo(alert: Alert, zones: ZoneCodes): boolean {
  return hasAnyZoneKey(zones, getAlertZoneKeys(alert));
}

/** The boundary counts as inside. False for an alert without polygons. */
export function isInsideWarnedPolygon({polygons}: Alert, {lat, lon}: Coordinates): boolean {
  return booleanPointInPolygon([lon, lat], {type: 'MultiPolygon', coordinates: polygons});
}
