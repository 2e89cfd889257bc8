import {z} from 'zod';

import {type Alert, damageThreatSchema} from 'types/alert';
import {lenientTextListSchema} from 'weather/alerts/parsing/lenientSchemas';
import {CANCELLING_VTEC_ACTIONS} from 'weather/alerts/validity';

const MPH_PER_KNOT = 1.15078;

/** Captures the action and the event key of `/O.CON.KARX.SV.W.0194.000000T0000Z-260902T0815Z/`. */
const VTEC_PATTERN = /^\/?[A-Z]\.([A-Z]{3})\.([A-Z]{4}\.[A-Z]{2}\.[A-Z]\.\d{4})\./;
const TEST_VTEC_PATTERN = /^\/?T\./;

const TORNADO_DETECTIONS = new Map<string | undefined, Alert['threats']['tornado']>([
  ['POSSIBLE', 'possible'],
  ['RADAR INDICATED', 'radarIndicated'],
  ['OBSERVED', 'observed'],
]);

const parameterFieldsSchema = z.object({
  VTEC: lenientTextListSchema,
  NWSheadline: lenientTextListSchema,
  timezone: lenientTextListSchema,
  maxWindGust: lenientTextListSchema,
  maxHailSize: lenientTextListSchema,
  tornadoDetection: lenientTextListSchema,
  tornadoDamageThreat: lenientTextListSchema,
  thunderstormDamageThreat: lenientTextListSchema,
  flashFloodDamageThreat: lenientTextListSchema,
});
export const parametersSchema = parameterFieldsSchema.catch(parameterFieldsSchema.parse({}));
type AlertParameters = z.infer<typeof parametersSchema>;

/** Matches the parameters of a test product. */
export const testParametersSchema = z.object({VTEC: z.array(z.string().regex(TEST_VTEC_PATTERN)).min(1)});

/** When one message ends an event and starts another, as an upgrade does, returns the event that is in force. */
export function parseVtec({VTEC}: AlertParameters): Alert['vtec'] {
  const events = VTEC.flatMap(code => {
    const [, action, eventKey] = VTEC_PATTERN.exec(code) ?? [];
    return action && eventKey ? [{action, eventKey}] : [];
  });
  return events.find(({action}) => !CANCELLING_VTEC_ACTIONS.includes(action)) ?? events[0] ?? null;
}

/** Reads `60 MPH`, `1.25` or `Up to .75`. The service sends `0.00` for no threat, which gives null. */
function parseMagnitude(text = ''): number | null {
  const magnitude = Number(/\d*\.?\d+/.exec(text)?.[0]);
  return magnitude > 0 ? magnitude : null;
}

function parseWindGustMph(text = ''): number | null {
  const speed = parseMagnitude(text);
  return speed !== null && /knot|kt/i.test(text) ? Math.round(speed * MPH_PER_KNOT) : speed;
}

export function parseThreats(parameters: AlertParameters): Alert['threats'] {
  const damageThreats = [
    ...parameters.tornadoDamageThreat,
    ...parameters.thunderstormDamageThreat,
    ...parameters.flashFloodDamageThreat,
  ].map(threat => threat.toLowerCase());
  return {
    windGustMph: parseWindGustMph(parameters.maxWindGust[0]),
    hailInches: parseMagnitude(parameters.maxHailSize[0]),
    tornado: TORNADO_DETECTIONS.get(parameters.tornadoDetection[0]?.toUpperCase()) ?? null,
    damage: damageThreatSchema.options.findLast(threat => damageThreats.includes(threat)) ?? null,
  };
}
