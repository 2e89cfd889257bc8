import {z} from 'zod';

import {CURRENT_LOCATION_ID} from 'types/location';

/** A missing or invalid field takes its default and leaves the other fields intact. */
export const settingsSchema = z.object({
  tempUnit: z.enum(['F', 'C']).catch('F'),
  windUnit: z.enum(['mph', 'kmh']).catch('mph'),
  pressureUnit: z.enum(['inHg', 'hPa']).catch('inHg'),
  pushToken: z.string().nullable().catch(null),
  selectedLocationId: z.string().catch(CURRENT_LOCATION_ID),
  hasCompletedFirstRun: z.boolean().catch(false),
  hasDismissedMonitoringOffer: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export type Units = Pick<Settings, 'tempUnit' | 'windUnit' | 'pressureUnit'>;
