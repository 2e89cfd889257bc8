import {z} from 'zod';

import {type Alert, alertSeveritySchema} from 'types/alert';
import {parseElements} from 'utils/parseElements';
import {DAY_MS, toEpochMs} from 'utils/time';
import {getAlertCategory} from 'weather/alerts/parsing/category';
import {geometrySchema} from 'weather/alerts/parsing/geometry';
import {
  createLenientListSchema,
  lenientTextListSchema,
  lenientTextSchema,
  lenientTimestampSchema,
} from 'weather/alerts/parsing/lenientSchemas';
import {parametersSchema, parseThreats, parseVtec, testParametersSchema} from 'weather/alerts/parsing/parameters';
import {parseZones} from 'weather/alerts/parsing/zones';

/** How long a message with neither `expires` nor `ends` is valid. */
const DEFAULT_VALIDITY_MS = DAY_MS;

/** A civil authority's `senderName` is `id,agency,account`. */
const CIVIL_SENDER_PATTERN = /^\d+,(.+),[^,]*$/;

const propertiesSchema = z.object({
  id: z.string().min(1),
  event: z.string().trim().min(1),
  severity: alertSeveritySchema.catch('Unknown'),
  messageType: lenientTextSchema,
  headline: lenientTextSchema,
  description: lenientTextSchema,
  instruction: lenientTextSchema,
  areaDesc: lenientTextSchema,
  senderName: lenientTextSchema,
  sent: lenientTimestampSchema,
  effective: lenientTimestampSchema,
  onset: lenientTimestampSchema,
  ends: lenientTimestampSchema,
  expires: lenientTimestampSchema,
  references: createLenientListSchema(z.object({identifier: z.string()})),
  affectedZones: lenientTextListSchema,
  geocode: z.object({UGC: lenientTextListSchema, SAME: lenientTextListSchema}).catch({UGC: [], SAME: []}),
  parameters: parametersSchema,
});

/** Any other timestamp substitutes for a missing `sent`. */
const timedPropertiesSchema = propertiesSchema
  .transform(properties => {
    const {sent, effective, onset, expires, ends} = properties;
    return {...properties, sent: sent ?? effective ?? onset ?? expires ?? ends ?? ''};
  })
  .refine(({sent}) => sent !== '', {
    path: ['sent'],
    error: 'None of sent, effective, onset, expires and ends is valid',
  });

const featureSchema = z.object({properties: timedPropertiesSchema, geometry: geometrySchema});

function convertFeature({properties, geometry}: z.infer<typeof featureSchema>): Alert {
  const {id, event, sent, onset, ends, expires, parameters} = properties;
  return {
    id,
    event,
    severity: properties.severity,
    category: getAlertCategory(event),
    headline: properties.headline ?? event,
    summary: parameters.NWSheadline[0] ?? null,
    description: properties.description ?? '',
    instruction: properties.instruction,
    areaDesc: properties.areaDesc ?? '',
    sender: properties.senderName?.replace(CIVIL_SENDER_PATTERN, '$1') ?? 'National Weather Service',
    sent,
    onset,
    ends,
    expires: expires ?? ends ?? new Date(toEpochMs(sent) + DEFAULT_VALIDITY_MS).toISOString(),
    timeZoneAbbreviation: parameters.timezone[0] ?? null,
    messageType: properties.messageType ?? 'Alert',
    references: properties.references.map(({identifier}) => identifier).filter(identifier => identifier !== id),
    vtec: parseVtec(parameters),
    zones: parseZones(properties.affectedZones, properties.geocode),
    polygons: geometry,
    threats: parseThreats(parameters),
  };
}

/** Requires only an id, an event name and one timestamp, so that a fault in another field loses no warning. */
const alertFeatureSchema = featureSchema.transform(convertFeature);

const testFeatureSchema = z.object({
  properties: z.union([
    z.object({status: z.string().regex(/^(Exercise|System|Test|Draft)$/i)}),
    z.object({parameters: testParametersSchema}),
  ]),
});

/** A feature with an unreadable `status` counts as Actual. */
function isActualFeature(feature: unknown): boolean {
  return !testFeatureSchema.safeParse(feature).success;
}

const collectionSchema = z.object({features: z.array(z.unknown())});

/**
 * Returns the Actual messages of an `/alerts/active` body, including cancellations and duplicates.
 * Throws a ZodError when `body` is not a feature collection, or when all of its Actual features are invalid.
 */
export function parseAlertCollection(body: unknown): Alert[] {
  const {features} = collectionSchema.parse(body);
  return parseElements(features.filter(isActualFeature), alertFeatureSchema, 'alerts');
}

/** Returns the message of an `/alerts/{id}` body, or null when it is not Actual. Throws a ZodError when invalid. */
export function parseAlertFeature(body: unknown): Alert | null {
  return isActualFeature(body) ? alertFeatureSchema.parse(body) : null;
}
