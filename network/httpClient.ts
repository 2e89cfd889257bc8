import axios, {type AxiosAdapter, AxiosError, type AxiosInstance, type AxiosRequestConfig} from 'axios';
import axiosRetry, {isNetworkError} from 'axios-retry';

import {SECOND_MS} from 'utils/time';

const TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RETRY_COUNT = 2;
const RETRY_DELAY_STEP_MS = 250;
const RATE_LIMIT_DELAY_MS = 5 * SECOND_MS;

const TRANSIENT_STATUSES = [500, 502, 503, 504];
/** The CDN in front of the NWS API reports its rate limit as 403. */
const RATE_LIMIT_STATUSES = [403, 429];

interface HttpClientOptions {
  headers?: Record<string, string>;
  adapter?: AxiosAdapter;
}

function hasStatus({response}: AxiosError, statuses: number[]): boolean {
  return response !== undefined && statuses.includes(response.status);
}

function isRateLimitError(error: AxiosError): boolean {
  return hasStatus(error, RATE_LIMIT_STATUSES);
}

/**
 * React Native on Android reports an expired timeout as a network error, so the duration of the attempt counts too.
 * axios-retry takes `lastRequestTime` from `Date.now()`, not from the app's clock.
 */
function isTimeoutError({code, config}: AxiosError): boolean {
  const startTime = config?.['axios-retry']?.lastRequestTime;
  return code === AxiosError.ETIMEDOUT || (startTime !== undefined && Date.now() - startTime >= TIMEOUT_MS);
}

function isTransientError(error: AxiosError): boolean {
  return hasStatus(error, TRANSIENT_STATUSES) || (isNetworkError(error) && !isTimeoutError(error));
}

function preventSecondRateLimitRetry(_retryCount: number, error: AxiosError, config: AxiosRequestConfig): void {
  if (isRateLimitError(error)) {
    config['axios-retry'] = {...config['axios-retry'], retryCondition: isTransientError};
  }
}

/** Creates the client for all providers. The retry rules apply to every method, so each request must be idempotent. */
export function createHttpClient({headers, adapter}: HttpClientOptions = {}): AxiosInstance {
  const client = axios.create({
    headers,
    adapter,
    timeout: TIMEOUT_MS,
    // React Native stores and sends cookies by default, which would let a provider identify the installation.
    withCredentials: false,
    transitional: {clarifyTimeoutError: true},
  });
  axiosRetry(client, {
    retries: MAX_RETRY_COUNT,
    shouldResetTimeout: true,
    retryCondition: error => isTransientError(error) || isRateLimitError(error),
    retryDelay: (retryCount, error) =>
      isRateLimitError(error) ? RATE_LIMIT_DELAY_MS : retryCount * RETRY_DELAY_STEP_MS,
    onRetry: preventSecondRateLimitRetry,
  });
  return client;
}
