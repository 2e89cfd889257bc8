import {z} from 'zod';

export const MAX_BRIEFINGS = 5;

/** The fields that the user edits. */
export const briefingDraftSchema = z.object({
  locationId: z.string().min(1),
  /** `HH:mm` in the phone's time zone. */
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  period: z.enum(['today', 'tonight']),
  enabled: z.boolean(),
});
export type BriefingDraft = z.infer<typeof briefingDraftSchema>;

export const briefingSchema = briefingDraftSchema.extend({
  id: z.string().min(1),
  /** One scheduled notification per weekday, from Sunday. */
  notificationIds: z.array(z.string()),
});
export type Briefing = z.infer<typeof briefingSchema>;
