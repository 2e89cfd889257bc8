import type {AxiosInstance} from 'axios';
import {z} from 'zod';

import {getMatchedLength} from 'geocoding/matchedLength';
import {splitWords} from 'geocoding/searchKey';
import {getStateName} from 'geocoding/states';
import {coordinatesSchema} from 'types/location';
import {MAX_QUERY_LENGTH, type Place} from 'types/place';
import {roundCoordinates} from 'utils/coordinates';
import {parseElements} from 'utils/parseElements';
import {joinParts} from 'utils/text';

const GEOCODER_URL = 'https://geocoding.geo.census.gov/geocoder/locations/onelineaddress';

const responseSchema = z.object({result: z.object({addressMatches: z.array(z.unknown())})});

const addressMatchSchema = z.object({
  /** `400 BROAD ST, SEATTLE, WA, 98109`. No other field has the house number. */
  matchedAddress: z.string().min(1),
  coordinates: z.object({x: coordinatesSchema.shape.lon, y: coordinatesSchema.shape.lat}),
  addressComponents: z.object({city: z.string(), state: z.string(), zip: z.string()}),
});

/** `200 MCKINLEY AVE NW` gives `200 McKinley Ave NW`, `24TH` gives `24th` and `O'FALLON` gives `O'Fallon`. */
function convertToTitleCase(text: string): string {
  return text
    .toLowerCase()
    .replace(/(^|[ /-])./g, wordStart => wordStart.toUpperCase())
    .replace(/\b(Mc|[DLO]')(.)/g, (_match, prefix: string, letter: string) => prefix + letter.toUpperCase())
    .replace(/ ([NS][ew]|Us|Fm)(?= |$)/g, initialism => initialism.toUpperCase());
}

function createPlace(match: z.infer<typeof addressMatchSchema>, queryWords: string[]): Place {
  const {state, zip} = match.addressComponents;
  const street = convertToTitleCase(match.matchedAddress.replace(/,.*/, ''));
  const city = convertToTitleCase(match.addressComponents.city);
  return {
    key: match.matchedAddress,
    title: street,
    subtitle: joinParts([city, `${getStateName(state)} ${zip}`], ', '),
    matchedLength: getMatchedLength(street, queryWords),
    name: joinParts([street, city, state], ', '),
    coordinates: roundCoordinates({lat: match.coordinates.y, lon: match.coordinates.x}),
  };
}

/**
 * Returns the US street addresses that match `query`. The service finds no bare city or ZIP code. A query that has no
 * letter or digit, or is longer than MAX_QUERY_LENGTH, matches nothing and is not sent.
 */
export async function fetchAddressMatches(
  client: AxiosInstance,
  query: string,
  signal?: AbortSignal,
): Promise<Place[]> {
  const address = query.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();
  const queryWords = splitWords(address);
  if (queryWords.length === 0 || address.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const params = {address, benchmark: 'Public_AR_Current', format: 'json'};
  const response = await client.get<unknown>(GEOCODER_URL, {params, signal});
  const {addressMatches} = responseSchema.parse(response.data).result;
  const places = parseElements(addressMatches, addressMatchSchema, 'address matches').map(match =>
    createPlace(match, queryWords),
  );
  return places.filter((place, placeIndex) => places.findIndex(({key}) => key === place.key) === placeIndex);
}
