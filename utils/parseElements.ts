import type {ZodType} from 'zod';

import {describeZodError} from 'utils/describeZodError';
import {logger} from 'utils/logger';

/**
 * Parses each of `elements` with `schema`, skips the invalid ones and logs them in one line under `description`.
 * Throws the first ZodError when all elements are invalid, so that a failure never reads as an empty list.
 */
export function parseElements<Output>(
  elements: readonly unknown[],
  schema: ZodType<Output>,
  description: string,
): Output[] {
  const results = elements.map(element => schema.safeParse(element));
  const outputs = results.filter(result => result.success).map(result => result.data);
  const firstError = results.find(result => !result.success)?.error;
  if (!firstError) {
    return outputs;
  }
  if (outputs.length === 0) {
    throw firstError;
  }
  const skippedCount = elements.length - outputs.length;
  logger.warn(
    `Skipped ${skippedCount} of ${elements.length} elements (${description}): ${describeZodError(firstError)}`,
  );
  return outputs;
}
