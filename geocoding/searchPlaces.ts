import type {PlaceIndex} from 'geocoding/indexFormat';
import {splitWords} from 'geocoding/searchKey';
import {searchNames} from 'geocoding/searchNames';
import {searchZipCodes} from 'geocoding/searchZipCodes';
import {MAX_QUERY_LENGTH, type Place} from 'types/place';

/** `Denver, CO 802` still finds Denver while its ZIP code is incomplete or wrong. */
function removeTrailingNumber(words: string[]): string[] {
  return /^\d+$/.test(words.at(-1) ?? '') ? words.slice(0, -1) : words;
}

/**
 * Returns the cities or ZIP codes that match `query`, best first. A street address, a foreign place and a query longer
 * than MAX_QUERY_LENGTH give none.
 */
export function searchPlaces(index: PlaceIndex, query: string): Place[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const words = splitWords(query);
  const zipCodePlaces = searchZipCodes(index, words);
  if (zipCodePlaces.length > 0) {
    return zipCodePlaces;
  }
  const nameWords = removeTrailingNumber(words);
  return nameWords.length > 0 ? searchNames(index, nameWords) : [];
}
