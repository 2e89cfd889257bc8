import axios, {AxiosError} from 'axios';

import {createHttpClient} from 'network/httpClient';

/**
 * Creates the real HTTP client over a stub adapter, and the list of its `requests`.
 * `getReply(url, requestIndex)` returns `{status = 200, body}`, or `{errorCode}` for a failure without a response.
 */
export function createStubClient(getReply, headers) {
  const requests = [];
  const adapter = async config => {
    const url = axios.getUri(config);
    requests.push({url, config, time: Date.now()});
    const {status = 200, body = '', errorCode} = await getReply(url, requests.length - 1);
    if (errorCode) {
      throw new AxiosError(`Request to ${url} failed`, errorCode, config);
    }
    const response = {status, config, headers: {}, data: typeof body === 'string' ? body : JSON.stringify(body)};
    if (!config.validateStatus(status)) {
      throw new AxiosError(`Request to ${url} failed`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
  return {client: createHttpClient({adapter, headers}), requests};
}

/** Creates a client that receives `body` with `status` for every request. */
export function createConstantClient(body, status = 200) {
  return createStubClient(() => ({status, body})).client;
}

/** Runs Jest's fake timers until `promise` settles, and returns its result in the form of `Promise.allSettled`. */
export async function settleWithFakeTimers(promise) {
  const [result] = await Promise.allSettled([promise, jest.runAllTimersAsync()]);
  return result;
}
