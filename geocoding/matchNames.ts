import {decodeNameHeader, type NameHeader, type PlaceIndex} from 'geocoding/indexFormat';
import {getInterpretations, matchStates, type StateMatches} from 'geocoding/parseQuery';
import {getPrefixKeys} from 'geocoding/searchKey';
import {findRowsByPrefix} from 'geocoding/sortedTable';

/** The grades of match quality. A lower rank is listed first. */
export const RANKS = {
  exactWithState: 0,
  exact: 1,
  prefix: 2,
  keywordPrefix: 3,
  prefixWithState: 4,
  misspelled: 5,
  noMatch: Infinity,
};

export interface NameMatch {
  row: string;
  rank: number;
  population: number;
}

/** Returns the `rows` that lie in `states` and to which `getRank` gives a rank. */
export function matchRows(
  rows: readonly string[],
  states: StateMatches | null,
  getRank: (header: NameHeader) => number,
): NameMatch[] {
  const matches: NameMatch[] = [];
  for (const row of rows) {
    const header = decodeNameHeader(row);
    const rank = states === null || states.has(header.stateCode) ? getRank(header) : RANKS.noMatch;
    if (rank !== RANKS.noMatch) {
      matches.push({row, rank, population: header.population});
    }
  }
  return matches;
}

function getPrefixRank(
  {searchKey, stateCode, isKeyword}: NameHeader,
  prefixKey: string,
  states: StateMatches | null,
): number {
  if (searchKey === prefixKey) {
    if (isKeyword || states?.get(stateCode) === 'partial') {
      return RANKS.prefix;
    }
    return states ? RANKS.exactWithState : RANKS.exact;
  }
  if (states) {
    return RANKS.prefixWithState;
  }
  return isKeyword ? RANKS.keywordPrefix : RANKS.prefix;
}

/** Returns the rows that start with the name in `words` and lie in its state, unsorted. */
export function matchNames(index: PlaceIndex, words: string[]): NameMatch[] {
  return getInterpretations(words, matchStates).flatMap(({nameWords, states}) =>
    getPrefixKeys(nameWords).flatMap(prefixKey =>
      matchRows(findRowsByPrefix(index.names, prefixKey), states, header => getPrefixRank(header, prefixKey, states)),
    ),
  );
}
