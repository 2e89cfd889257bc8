import type {AxiosInstance} from 'axios';

import {isNotFoundError} from 'network/errors';
import {formatPoint, requestNws} from 'network/nws/request';
import type {Alert} from 'types/alert';
import type {Coordinates, ZoneCodes} from 'types/location';
import {parseAlertCollection, parseAlertFeature} from 'weather/alerts/parsing/alertResponse';
import {POLYGON_WARNING_EVENTS} from 'weather/radar/warnings';

async function fetchActiveAlerts(
  client: AxiosInstance,
  filter: {point: string} | {zone: string} | {event: string},
  signal?: AbortSignal,
): Promise<Alert[]> {
  const body = await requestNws(client, '/alerts/active', {params: {status: 'actual', ...filter}, signal});
  return parseAlertCollection(body);
}

/** The response includes a polygon alert only if the polygon contains `coordinates`. */
export function fetchPointAlerts(
  client: AxiosInstance,
  coordinates: Coordinates,
  signal?: AbortSignal,
): Promise<Alert[]> {
  return fetchActiveAlerts(client, {point: formatPoint(coordinates)}, signal);
}

/** Sends one request for all of `zones`. The response can include alerts for other zones in the same counties. */
export async function fetchZoneAlerts(
  client: AxiosInstance,
  zones: readonly ZoneCodes[],
  signal?: AbortSignal,
): Promise<Alert[]> {
  if (zones.length === 0) {
    return [];
  }
  const codes = zones.flatMap(({forecastZone, county, fireZone}) => [forecastZone, county, fireZone]);
  const uniqueCodes = [...new Set(codes)].filter(code => code !== null);
  return fetchActiveAlerts(client, {zone: uniqueCodes.sort().join(',')}, signal);
}

/** The request is nationwide, because the service cannot filter by bounds. It reveals no location. */
export function fetchPolygonWarnings(client: AxiosInstance, signal?: AbortSignal): Promise<Alert[]> {
  return fetchActiveAlerts(client, {event: POLYGON_WARNING_EVENTS.join(',')}, signal);
}

/** Returns null for a test message and for an unknown `alertId`. The service keeps a message for about 7 days. */
export async function fetchAlertById(
  client: AxiosInstance,
  alertId: string,
  signal?: AbortSignal,
): Promise<Alert | null> {
  // The service's own links leave the colons of a URN unescaped.
  const pathSegment = encodeURIComponent(alertId).replaceAll('%3A', ':');
  try {
    return parseAlertFeature(await requestNws(client, `/alerts/${pathSegment}`, {signal}));
  } catch (error) {
    if (isNotFoundError(error)) {
      return null;
    }
    throw error;
  }
}
