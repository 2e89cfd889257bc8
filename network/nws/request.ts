import type {AxiosInstance} from 'axios';

import type {Coordinates, GridCell} from 'types/location';
import {roundCoordinates} from 'utils/coordinates';

const NWS_BASE_URL = 'https://api.weather.gov';

interface NwsRequestOptions {
  /** The service rejects an unknown parameter and expects several values as one comma-separated string. */
  params?: Record<string, string | number>;
  signal?: AbortSignal;
}

/** Requests `path`, which starts with a slash, and returns the body without validating it. */
export async function requestNws(
  client: AxiosInstance,
  path: string,
  {params, signal}: NwsRequestOptions = {},
): Promise<unknown> {
  const response = await client.get<unknown>(`${NWS_BASE_URL}${path}`, {params, signal});
  return response.data;
}

/** `39.7392,-104.9`: at most 4 decimals and no trailing zeros. */
export function formatPoint(coordinates: Coordinates): string {
  const {lat, lon} = roundCoordinates(coordinates);
  return `${lat},${lon}`;
}

export function getGridpointPath({gridId, gridX, gridY}: GridCell): string {
  return `/gridpoints/${encodeURIComponent(gridId)}/${gridX},${gridY}`;
}
