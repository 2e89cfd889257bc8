import {
  decodeNameEntry,
  decodeZipCodeEntry,
  type NameEntry,
  type PlaceIndex,
  type ZipCodeEntry,
} from 'geocoding/indexFormat';
import {matchStates} from 'geocoding/parseQuery';
import {splitWords} from 'geocoding/searchKey';
import {MAX_RESULT_COUNT, searchNames} from 'geocoding/searchNames';
import {findRowsByPrefix, readRow} from 'geocoding/sortedTable';
import {getStateName} from 'geocoding/states';
import type {Place} from 'types/place';
import {getDistanceKm} from 'utils/coordinates';

/** Text, a ZIP code, an optional and possibly incomplete ZIP+4 suffix, and more text. */
const ZIP_CODE_QUERY_PATTERN = /^(\D*)(\d{5})(?: ?\d{1,4})?(\D*)$/;
/** People write `Boston, MA 02134` although the city of that ZIP code is Allston. */
const CITY_RADIUS_KM = 75;

type ZipCodeMatch = ZipCodeEntry & {city: NameEntry};

function matchZipCodes(index: PlaceIndex, digits: string): ZipCodeMatch[] {
  return findRowsByPrefix(index.zipCodes, digits)
    .slice(0, MAX_RESULT_COUNT)
    .map(decodeZipCodeEntry)
    .map(entry => ({...entry, city: decodeNameEntry(readRow(index.names, entry.cityOffset))}));
}

function createPlace({zipCode, coordinates, city}: ZipCodeMatch, digits: string): Place {
  return {
    key: zipCode,
    title: zipCode,
    subtitle: `${city.name}, ${getStateName(city.stateCode)}`,
    matchedLength: digits.length,
    name: `${city.name}, ${city.stateCode} ${zipCode}`,
    coordinates,
  };
}

/** Checks the text around five digits, which can also be a house number or a foreign postal code. */
function isConsistent(index: PlaceIndex, match: ZipCodeMatch, otherWords: string[]): boolean {
  return (
    matchStates(otherWords).has(match.city.stateCode) ||
    searchNames(index, otherWords).some(place => getDistanceKm(place.coordinates, match.coordinates) <= CITY_RADIUS_KM)
  );
}

/** Returns the ZIP codes that start with a bare number, or the one that `words` give with its city or state. */
export function searchZipCodes(index: PlaceIndex, words: string[]): Place[] {
  const text = words.join(' ');
  if (/^\d{1,5}$/.test(text)) {
    return matchZipCodes(index, text).map(match => createPlace(match, text));
  }
  const [, textBefore = '', zipCode, textAfter = ''] = ZIP_CODE_QUERY_PATTERN.exec(text) ?? [];
  if (!zipCode) {
    return [];
  }
  return matchZipCodes(index, zipCode)
    .filter(match => isConsistent(index, match, splitWords(`${textBefore} ${textAfter}`)))
    .map(match => createPlace(match, zipCode));
}
