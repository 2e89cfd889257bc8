import type {ConditionCode} from 'types/condition';
import type {ForecastPeriod} from 'types/forecast';

/** Each value is also its display text. A mix joins its components with ` and `. */
export type PrecipitationKind =
  | 'rain'
  | 'thunderstorms'
  | 'snow'
  | 'sleet'
  | 'freezing rain'
  | 'rain and snow'
  | 'rain and sleet'
  | 'snow and sleet'
  | 'snow and freezing rain'
  | 'wintry mix';

/** The lowest probabilities that NWS forecasts word as "Slight Chance", "Chance" and "Likely". */
export const SLIGHT_CHANCE_PCT = 15;
export const CHANCE_PCT = 25;
export const LIKELY_PCT = 55;

const KINDS_BY_CONDITION: Partial<Record<ConditionCode, PrecipitationKind>> = {
  rain: 'rain',
  rain_showers: 'rain',
  rain_showers_hi: 'rain',
  tsra: 'thunderstorms',
  tsra_sct: 'thunderstorms',
  tsra_hi: 'thunderstorms',
  snow: 'snow',
  blizzard: 'snow',
  sleet: 'sleet',
  fzra: 'freezing rain',
  rain_fzra: 'freezing rain',
  rain_snow: 'rain and snow',
  rain_sleet: 'rain and sleet',
  snow_sleet: 'snow and sleet',
  snow_fzra: 'snow and freezing rain',
};

/** The first match applies. */
const TEXT_PATTERNS: [RegExp, PrecipitationKind][] = [
  [/freezing (rain|drizzle)/i, 'freezing rain'],
  [/thunder|t-storm/i, 'thunderstorms'],
  [/wintry mix/i, 'wintry mix'],
  [/sleet|ice pellets/i, 'sleet'],
  [/rain and snow|snow and rain/i, 'rain and snow'],
  [/snow|flurries/i, 'snow'],
  [/rain|showers|drizzle|sprinkles/i, 'rain'],
];

/** Returns the precipitation that a short forecast text names, or null. Blowing snow is not precipitation. */
export function parsePrecipitationKind(shortText: string): PrecipitationKind | null {
  const text = shortText.replace(/blowing snow/gi, '');
  return TEXT_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

/** Returns the precipitation of a period or an hour, or null when neither its code nor its text names any. */
export function getPrecipitationKind({
  condition,
  shortText,
}: Pick<ForecastPeriod, 'condition' | 'shortText'>): PrecipitationKind | null {
  const codeKind = condition ? KINDS_BY_CONDITION[condition] : null;
  const textKind = parsePrecipitationKind(shortText);
  // NWS sends the code `snow` with the text "Rain And Snow".
  return codeKind === 'snow' && textKind === 'rain and snow' ? textKind : (codeKind ?? textKind);
}
