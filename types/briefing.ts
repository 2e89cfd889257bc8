import {z} from 'zod';

export const MAX_BRIEFINGS = 5;

export const briefingSchema = z.object({
  id: z.string().min(1),
  locationId: z.string().min(1),
  /** `HH:mm` in the phone's time zone. */
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  period: z.enum(['today', 'tonight']),
  enabled: z.boolean(),
  /** One scheduled notification per weekday. */
  notificationIds: z.array(z.string()),
});
export type Briefing = z.infer<typeof briefingSchema>;
