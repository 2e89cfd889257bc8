import {z} from 'zod';

import {pushTokenSchema} from 'relay/pushToken';
import {MAX_SAVED_LOCATIONS} from 'types/location';

/** The saved locations and the current location. */
const MAX_ZONE_ENTRY_COUNT = MAX_SAVED_LOCATIONS + 1;

const zoneCodeSchema = z.string().regex(/^[A-Z]{2}Z\d{3}$/, 'Expected a zone code such as COZ040');
const countyCodeSchema = z.string().regex(/^[A-Z]{2}C\d{3}$/, 'Expected a county code such as COC031');

const zoneEntrySchema = z.strictObject({
  forecastZone: zoneCodeSchema,
  county: countyCodeSchema.nullable(),
  fireZone: zoneCodeSchema.nullable(),
});

export const subscriptionRequestSchema = z.strictObject({
  token: pushTokenSchema,
  // The length is checked first, so that a long list of invalid entries gives one issue.
  zones: z.array(z.unknown()).max(MAX_ZONE_ENTRY_COUNT).pipe(z.array(zoneEntrySchema)),
});
