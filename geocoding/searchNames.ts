import {decodeNameEntry, type NameEntry, type PlaceIndex} from 'geocoding/indexFormat';
import {getMatchedLength} from 'geocoding/matchedLength';
import {matchMisspelledNames} from 'geocoding/matchMisspelledNames';
import {matchNames, type NameMatch, RANKS} from 'geocoding/matchNames';
import {getStateName} from 'geocoding/states';
import type {Place} from 'types/place';
import {joinParts} from 'utils/text';

export const MAX_RESULT_COUNT = 20;

function createPlace({name: title, stateCode, vicinity, coordinates}: NameEntry, words: string[]): Place {
  const name = vicinity ? `${title}, ${stateCode} (${vicinity})` : `${title}, ${stateCode}`;
  const subtitle = joinParts([vicinity, getStateName(stateCode)], ', ');
  return {key: name, title, subtitle, matchedLength: getMatchedLength(title, words), name, coordinates};
}

function compareMatches(first: NameMatch, second: NameMatch): number {
  return first.rank === second.rank ? second.population - first.population : first.rank - second.rank;
}

/** Returns the places that `words` name, by match quality, then by population. */
export function searchNames(index: PlaceIndex, words: string[]): Place[] {
  const correctMatches = matchNames(index, words);
  const matches = correctMatches.length > 0 ? correctMatches : matchMisspelledNames(index, words);

  // A place can match through several of its entries. It keeps the position of the best one.
  const places = new Map<string, Place>();
  for (const {row, rank} of matches.sort(compareMatches)) {
    // Exact matches are exempt from the limit, because a longer query could not find an omitted one.
    if (places.size >= MAX_RESULT_COUNT && rank > RANKS.exact) {
      break;
    }
    const place = createPlace(decodeNameEntry(row), words);
    places.set(place.key, place);
  }
  return [...places.values()];
}
