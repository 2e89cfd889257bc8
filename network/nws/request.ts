import type {AxiosInstance} from 'axios';

import type {GridCell} from 'types/location';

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

export function getGridpointPath({gridId, gridX, gridY}: GridCell): string {
  return `/gridpoints/${encodeURIComponent(gridId)}/${gridX},${gridY}`;
}
