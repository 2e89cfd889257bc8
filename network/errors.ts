import {isAxiosError} from 'axios';
import {ZodError} from 'zod';

import {describeZodError} from 'utils/describeZodError';

/** The point lies outside the area that the National Weather Service covers. */
export class NotCoveredError extends Error {
  override readonly name = 'NotCoveredError';

  constructor() {
    super('The point is outside NWS coverage');
  }
}

/** The point is covered and has alerts, but no forecast grid. */
export class NoForecastError extends Error {
  override readonly name = 'NoForecastError';

  constructor() {
    super('NWS has no forecast for the point');
  }
}

export function isNotFoundError(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 404;
}

/** Returns a description that is safe to log. It omits `error.message`, which can contain a URL with a position. */
export function describeError(error: unknown): string {
  if (isAxiosError(error)) {
    return error.response ? `HTTP ${error.response.status}` : (error.code ?? error.name);
  }
  if (error instanceof ZodError) {
    return describeZodError(error);
  }
  return error instanceof Error ? error.name : 'Unknown error';
}
