/** Each of these makes a request fail. The `nulls` fault leaves some responses valid and is tested separately. */
export const FAILURES = ['500', '503', '403Html', '429', 'timeout', 'networkError', 'truncatedJson', 'emptyBody'];

/** Longer than the longest chain of retries. */
export const RETRY_DURATION_MS = 12_000;
