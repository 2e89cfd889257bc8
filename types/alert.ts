import {z} from 'zod';

import {timestampSchema} from 'types/timestamp';

/** In descending order of rank. */
export const alertCategorySchema = z.enum(['warning', 'watch', 'advisory', 'outlook', 'other']);
export type AlertCategory = z.infer<typeof alertCategorySchema>;

/** In descending order of rank. */
export const alertSeveritySchema = z.enum(['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown']);

/** In ascending order of rank. */
export const damageThreatSchema = z.enum(['considerable', 'destructive', 'catastrophic']);
export type DamageThreat = z.infer<typeof damageThreatSchema>;

/** A GeoJSON polygon: the outer ring, then its holes. Each ring is closed and each position is `[lon, lat]`. */
const polygonSchema = z.array(z.array(z.tuple([z.number(), z.number()])));
export type AlertPolygon = z.infer<typeof polygonSchema>;

/** One message with status Actual. An update of an event is another message, with another `id`. */
export const alertSchema = z.object({
  id: z.string(),
  event: z.string(),
  severity: alertSeveritySchema,
  category: alertCategorySchema,
  headline: z.string(),
  /** The forecaster's own title for the text, such as `FLASH FLOOD EMERGENCY FOR BOERNE`. */
  summary: z.string().nullable(),
  description: z.string(),
  instruction: z.string().nullable(),
  areaDesc: z.string(),
  sender: z.string(),
  sent: timestampSchema,
  onset: timestampSchema.nullable(),
  ends: timestampSchema.nullable(),
  expires: timestampSchema,
  /** A civil authority's time zone, such as `CDT`. The weather service states its own in the headline. */
  timeZoneAbbreviation: z.string().nullable(),
  messageType: z.string(),
  /** The ids of the messages that this one replaces. */
  references: z.array(z.string()),
  /** `eventKey` is `office.phenomenon.significance.number`, which is stable across updates. */
  vtec: z.object({action: z.string(), eventKey: z.string()}).nullable(),
  /** The addressed zone codes by type. A county code that ends in `000` is a whole state, and `USC000` the nation. */
  zones: z.object({forecast: z.array(z.string()), county: z.array(z.string()), fire: z.array(z.string())}),
  /** Empty when the alert covers whole zones. */
  polygons: z.array(polygonSchema),
  threats: z.object({
    windGustMph: z.number().nullable(),
    hailInches: z.number().nullable(),
    tornado: z.enum(['possible', 'radarIndicated', 'observed']).nullable(),
    damage: damageThreatSchema.nullable(),
  }),
});
export type Alert = z.infer<typeof alertSchema>;
