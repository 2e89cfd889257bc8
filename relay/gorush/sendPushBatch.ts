import {isAxiosError} from 'axios';

import {getLoggableMessage} from 'relay/errors';
import {createPushRequest, type PushBatch} from 'relay/gorush/request';
import {createBatchFailures, parsePushResponse, type PushFailure} from 'relay/gorush/response';
import {requestJson} from 'relay/requestJson';
import type {RelaySettings} from 'relay/settings';
import {SECOND_MS} from 'utils/time';

/** Gorush answers when APNs or FCM has answered for every token of the batch. */
const TIMEOUT_MS = 20 * SECOND_MS;

/** Never rejects: a failed request gives a failure for each recipient. */
export async function sendPushBatch(settings: RelaySettings, batch: PushBatch): Promise<PushFailure[]> {
  const {pushServerUrl, pushServerToken, appId} = settings;
  const request = {
    method: 'POST',
    baseURL: pushServerUrl,
    url: '/api/push',
    headers: pushServerToken ? {Authorization: `Bearer ${pushServerToken}`} : {},
    data: createPushRequest(batch, appId, Date.now()),
  };
  try {
    return parsePushResponse(await requestJson(request, TIMEOUT_MS), batch.recipients);
  } catch (error) {
    const kind = isAxiosError(error) && error.status === 400 ? 'batchRejected' : 'transient';
    return createBatchFailures(batch.recipients, kind, getLoggableMessage(error));
  }
}
