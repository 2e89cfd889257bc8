import type {Alert} from 'types/alert';
import {STATES_BY_FIPS_CODE} from 'weather/alerts/parsing/stateFipsCodes';

interface Geocode {
  UGC: string[];
  SAME: string[];
}

/** Captures the zone type and the code. */
const ZONE_URL_PATTERN = /\/zones\/(forecast|county|fire)\/(\w+)$/;
const COUNTY_UGC_PATTERN = /^..C/;
const ZONE_UGC_PATTERN = /^..Z/;
/** One digit for a part of the county, then the state and county FIPS codes. */
const SAME_PATTERN = /^\d(\d{2})(\d{3})$/;

/** `048325` gives `TXC325`. A marine or malformed code gives null. */
function convertSameCode(sameCode: string): string | null {
  const [, stateFipsCode = '', countyFipsCode = ''] = SAME_PATTERN.exec(sameCode) ?? [];
  const state = STATES_BY_FIPS_CODE[stateFipsCode];
  return state ? `${state}C${countyFipsCode}` : null;
}

function parseGeocode({UGC, SAME}: Geocode): Alert['zones'] {
  const counties = [
    ...UGC.filter(code => COUNTY_UGC_PATTERN.test(code)),
    ...SAME.flatMap(code => convertSameCode(code) ?? []),
  ];
  // A UGC code does not distinguish a forecast zone from a fire zone.
  const zoneCodes = UGC.filter(code => ZONE_UGC_PATTERN.test(code));
  return {forecast: zoneCodes, county: counties, fire: zoneCodes};
}

/**
 * Uses `geocode` only when `zoneUrls` is empty or has an unreadable URL: the SAME codes of a zone-based alert name
 * every county that it touches, which is a larger area.
 */
export function parseZones(zoneUrls: string[], geocode: Geocode): Alert['zones'] {
  const matches = zoneUrls.map(url => ZONE_URL_PATTERN.exec(url));
  const isComplete = matches.length > 0 && !matches.includes(null);
  const fallbackZones = isComplete ? null : parseGeocode(geocode);

  function getCodes(zoneType: keyof Alert['zones']): string[] {
    const codes = matches.flatMap(match => (match?.[1] === zoneType && match[2] ? [match[2]] : []));
    return [...new Set([...(fallbackZones?.[zoneType] ?? []), ...codes])];
  }
  return {forecast: getCodes('forecast'), county: getCodes('county'), fire: getCodes('fire')};
}
