import {AxiosError, AxiosHeaders, type AxiosResponse, CanceledError, type InternalAxiosRequestConfig} from 'axios';

import type {FakeResponse} from 'dev/providers/http';

// The errors in this module match those of axios's XHR adapter, which phones use.

export function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

export function createTimeoutError(config: InternalAxiosRequestConfig): AxiosError {
  const code = config.transitional?.clarifyTimeoutError ? AxiosError.ETIMEDOUT : AxiosError.ECONNABORTED;
  return new AxiosError(`timeout of ${config.timeout ?? 0}ms exceeded`, code, config);
}

function waitUnlessAborted(delayMs: number, config: InternalAxiosRequestConfig): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = delayMs === Infinity ? undefined : setTimeout(handleTimer, delayMs);
    function handleTimer(): void {
      config.signal?.removeEventListener?.('abort', handleAbort);
      resolve();
    }
    function handleAbort(): void {
      clearTimeout(timer);
      reject(new CanceledError(undefined, config));
    }
    config.signal?.addEventListener?.('abort', handleAbort);
  });
}

/**
 * Resolves after `latencyMs`, or rejects when the request is aborted or times out first.
 * A latency of 0 needs no timer, so it also works under fake timers. `Infinity` ends only by an abort.
 */
export async function waitForLatency(latencyMs: number, config: InternalAxiosRequestConfig): Promise<void> {
  const timeoutMs = config.timeout ?? 0;
  if (timeoutMs > 0 && latencyMs >= timeoutMs && latencyMs !== Infinity) {
    await waitUnlessAborted(timeoutMs, config);
    throw createTimeoutError(config);
  }
  if (latencyMs > 0) {
    await waitUnlessAborted(latencyMs, config);
  }
}

/** Returns the axios response, or throws it inside an error when `config.validateStatus` rejects its status. */
export function settleResponse(
  {status, contentType, body}: FakeResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const needsEncoding = config.responseType === 'arraybuffer' && typeof body === 'string';
  const data = needsEncoding ? new TextEncoder().encode(body).buffer : body;
  const response = {data, status, statusText: '', headers: new AxiosHeaders({'content-type': contentType}), config};
  if (config.validateStatus && !config.validateStatus(status)) {
    const code = status >= 400 && status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, undefined, response);
  }
  return response;
}
