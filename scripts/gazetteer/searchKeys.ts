import {getSearchKey, splitWords} from 'geocoding/searchKey';
import {getStateSpellings} from 'geocoding/states';
import type {PlaceRecord} from 'scripts/gazetteer/placeCatalog';
import {sortLargestFirst} from 'scripts/gazetteer/population';
import {groupByKey} from 'utils/groupByKey';

/** Only a city of this size gets more keys than its names, to keep the index small. */
const EXTRA_KEYS_MIN_POPULATION = 10_000;
const CITY_COUNT_PER_STATE = 5;

/** `Saint Paul` gives `stpaul`, for a query without the space that marks `st` as an abbreviation. */
function getAbbreviatedKey(name: string): string {
  return splitWords(
    name
      .replace(/^Saint /, 'St')
      .replace(/^Fort /, 'Ft')
      .replace(/^Mount /, 'Mt'),
  ).join('');
}

/** `South Lake Tahoe` gives `laketahoe` and `tahoe`. */
function getSuffixKeys(name: string): string[] {
  const laterWords = splitWords(name).slice(1);
  return laterWords.map((_word, wordIndex) => getSearchKey(laterWords.slice(wordIndex).join(' ')));
}

/** Returns the cities that a query for their state's name finds. */
export function getLargestCitiesOfStates(places: readonly PlaceRecord[]): Set<PlaceRecord> {
  const stateGroups = [...groupByKey(sortLargestFirst(places), place => place.stateCode).values()];
  return new Set(stateGroups.flatMap(group => group.slice(0, CITY_COUNT_PER_STATE)));
}

export function getSearchKeys(
  place: PlaceRecord,
  largestCities: ReadonlySet<PlaceRecord>,
): {searchKey: string; isKeyword: boolean}[] {
  const nameKeys = [...place.aliases].map(getSearchKey);
  const keywords = largestCities.has(place) ? getStateSpellings(place.stateCode).map(getSearchKey) : [];
  if (place.population >= EXTRA_KEYS_MIN_POPULATION) {
    nameKeys.push(getAbbreviatedKey(place.name));
    keywords.push(...getSuffixKeys(place.name));
  }
  return [...new Set([...nameKeys, ...keywords])].map(searchKey => ({
    searchKey,
    isKeyword: !nameKeys.includes(searchKey),
  }));
}
