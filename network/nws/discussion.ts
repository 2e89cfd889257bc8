import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {isNotFoundError} from 'network/errors';
import {requestNws} from 'network/nws/request';
import type {Discussion} from 'types/forecast';
import {timestampSchema} from 'types/timestamp';

const responseSchema = z.object({issuanceTime: timestampSchema, productText: z.string().regex(/\S/)});

/**
 * Returns the latest Area Forecast Discussion, or null when the office has none.
 * `officeId` is `ServiceArea.officeId`: the grids of Anchorage, AER and ALU, have no discussion.
 */
export async function fetchDiscussion(
  client: AxiosInstance,
  officeId: string,
  signal?: AbortSignal,
): Promise<Discussion | null> {
  const path = `/products/types/AFD/locations/${encodeURIComponent(officeId)}/latest`;
  try {
    const product = responseSchema.parse(await requestNws(client, path, {signal}));
    return {officeId, issuedAt: product.issuanceTime, text: product.productText};
  } catch (error) {
    if (isNotFoundError(error)) {
      return null;
    }
    throw error;
  }
}
