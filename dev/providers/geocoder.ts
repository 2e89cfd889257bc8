import {CITIES, type City} from 'dev/providers/geography/cities';
import {createJsonResponse, type FakeRequest, type FakeResponse, HttpError} from 'dev/providers/http';

const MAX_ADDRESS_LENGTH = 100;
/** A house number, a street name and a street type. The last group is the rest: city, state and ZIP code. */
const ADDRESS_PATTERN =
  /^(\d+) (.+?) (ST|STREET|AVE|AVENUE|RD|ROAD|BLVD|BOULEVARD|DR|DRIVE|LN|LANE|CT|COURT|PL|PLACE|PKWY|PARKWAY|HWY|HIGHWAY|WAY)\b(.*)$/;
const CITY_PATTERN = new RegExp(CITIES.map(({name}) => name.toUpperCase()).join('|'));
/** An address that names no city of the table is ambiguous, and matches in each of these. */
const DEFAULT_CITY_NAMES = ['TULSA', 'DENVER'];

function normalizeAddress(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s.,]+/g, ' ')
    .trim();
}

function findCities(locality: string): City[] {
  const matchedName = CITY_PATTERN.exec(locality)?.[0];
  const cityNames = matchedName ? [matchedName] : DEFAULT_CITY_NAMES;
  return CITIES.filter(({name}) => cityNames.includes(name.toUpperCase()));
}

function findAddressMatches(address: string): object[] {
  const [, houseNumber, streetName = '', suffixType = '', locality = ''] =
    ADDRESS_PATTERN.exec(normalizeAddress(address)) ?? [];
  if (houseNumber === undefined) {
    return [];
  }
  // Different house numbers lie up to 1 km apart.
  const offsetDeg = (Number(houseNumber) % 1000) / 100_000;
  return findCities(locality).map(({name, state, zip: cityZip, lat, lon}) => {
    const city = name.toUpperCase();
    const zip = /\b\d{5}\b/.exec(locality)?.[0] ?? cityZip;
    return {
      matchedAddress: `${houseNumber} ${streetName} ${suffixType}, ${city}, ${state}, ${zip}`,
      coordinates: {x: lon, y: lat + offsetDeg},
      addressComponents: {streetName, suffixType, city, state, zip},
    };
  });
}

export function serveGeocoder({query}: FakeRequest): FakeResponse {
  const address = query.get('address') ?? '';
  if (address.trim() === '' || address.length > MAX_ADDRESS_LENGTH) {
    throw new HttpError(400, `Parameter "address" must have 1 to ${MAX_ADDRESS_LENGTH} characters`);
  }
  return createJsonResponse({result: {input: {address: {address}}, addressMatches: findAddressMatches(address)}});
}
