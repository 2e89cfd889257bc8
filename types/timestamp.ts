import {z} from 'zod';

/** An ISO 8601 instant with `Z` or a UTC offset. */
export const timestampSchema = z.iso.datetime({offset: true});
