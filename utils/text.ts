/** `1 alert` or `3 alerts`. `noun` must take a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present. */
export function joinParts(parts: readonly (string | null | undefined | false)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** Keeps each number on one line with the word that follows it, as in `10 AM` or `0.12 in`. */
export function preventUnitBreaks(text: string): string {
  return text.replace(/(\d) (?=[A-Za-z])/g, '$1\u00A0');
}

const SPOKEN_UNITS: Record<string, [singular: string, plural: string]> = {
  '°': ['degree', 'degrees'],
  '%': ['percent', 'percent'],
  'µg/m³': ['microgram per cubic meter', 'micrograms per cubic meter'],
  'km/h': ['kilometer per hour', 'kilometers per hour'],
  mph: ['mile per hour', 'miles per hour'],
  inHg: ['inch of mercury', 'inches of mercury'],
  hPa: ['hectopascal', 'hectopascals'],
  min: ['minute', 'minutes'],
  mi: ['mile', 'miles'],
  km: ['kilometer', 'kilometers'],
  mm: ['millimeter', 'millimeters'],
  cm: ['centimeter', 'centimeters'],
  in: ['inch', 'inches'],
  h: ['hour', 'hours'],
};
/** Captures a number and one of the units above. */
const QUANTITY_PATTERN = new RegExp(`(\\d+(?:\\.\\d+)?) ?(${Object.keys(SPOKEN_UNITS).join('|')})(?![A-Za-z])`, 'g');

function spellOutQuantity(amount: string, unit: string): string {
  const [singular, plural] = SPOKEN_UNITS[unit] ?? [unit, unit];
  return `${amount} ${amount === '1' ? singular : plural}`;
}

/** Rewrites the app's own display text for a screen reader: `16 mph · 59%` gives `16 miles per hour, 59 percent`. */
export function spellOutUnits(text: string): string {
  return text
    .replace(QUANTITY_PATTERN, (_match, amount: string, unit: string) => spellOutQuantity(amount, unit))
    .replaceAll(' · ', ', ');
}
