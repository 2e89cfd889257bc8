import {z} from 'zod';

import {requestJson} from 'relay/requestJson';
import type {RelaySettings} from 'relay/settings';
import type {Alert} from 'types/alert';
import {joinParts} from 'utils/text';
import {SECOND_MS} from 'utils/time';
import {parseAlertCollection} from 'weather/alerts/parsing/alertResponse';
import {lenientTimestampSchema} from 'weather/alerts/parsing/lenientSchemas';

/** Twice the app's timeout: the response has about 2 MB, and the service is slowest during severe weather. */
const TIMEOUT_MS = 20 * SECOND_MS;

const metadataSchema = z.object({updated: lenientTimestampSchema});

/** The national `/alerts/active` response. */
export interface Feed {
  alerts: Alert[];
  /** When the service generated it. */
  updated: string | null;
}

export async function fetchFeed({nwsBaseUrl, nwsContact, appId}: RelaySettings): Promise<Feed> {
  const headers = {
    Accept: 'application/geo+json',
    'User-Agent': `FairvaneRelay (${joinParts([appId, nwsContact], ', ')})`,
  };
  const body = await requestJson({baseURL: nwsBaseUrl, url: '/alerts/active?status=actual', headers}, TIMEOUT_MS);
  return {alerts: parseAlertCollection(body), updated: metadataSchema.parse(body).updated};
}
