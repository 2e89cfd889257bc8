/** Schemas that never fail: a missing or invalid value parses as null or as an empty list. */
import {z} from 'zod';

import {timestampSchema} from 'types/timestamp';

export const lenientTextSchema = z.string().trim().min(1).nullable().catch(null);

export const lenientTimestampSchema = timestampSchema.nullable().catch(null);

/** Omits invalid elements. */
export function createLenientListSchema<Output>(elementSchema: z.ZodType<Output>): z.ZodType<Output[]> {
  return z
    .array(elementSchema.nullable().catch(null))
    .transform(elements => elements.filter(element => element !== null))
    .default([])
    .catch([]);
}

export const lenientTextListSchema = createLenientListSchema(z.string().trim());
