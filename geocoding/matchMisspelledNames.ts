import {getEditDistance, getMaxTypoCount} from 'geocoding/editDistance';
import type {NameHeader, PlaceIndex} from 'geocoding/indexFormat';
import {matchRows, type NameMatch, RANKS} from 'geocoding/matchNames';
import {getInterpretations, type Interpretation, matchMisspelledStates} from 'geocoding/parseQuery';
import {getSearchKey} from 'geocoding/searchKey';
import {findRowsByPrefix} from 'geocoding/sortedTable';

/** Nearly any word, such as `Tokyo`, is one letter away from some village. A smaller place needs its state. */
const MIN_POPULATION_WITHOUT_STATE = 2000;
/** A city of this size is found before its misspelled name is complete. */
const MIN_POPULATION_FOR_PREFIX = 100_000;

/** `London UK` and `Vancouver BC` end in a region code, not in two mistyped letters. */
function hasTrailingCode({nameWords}: Interpretation): boolean {
  return nameWords.length > 1 && nameWords.at(-1)?.length === 2;
}

function countTypos(queryKey: string, {searchKey, population}: NameHeader, maxTypoCount: number): number {
  const typoCount = getEditDistance(queryKey, searchKey, maxTypoCount);
  return population < MIN_POPULATION_FOR_PREFIX
    ? typoCount
    : Math.min(typoCount, getEditDistance(queryKey, searchKey.slice(0, queryKey.length), maxTypoCount));
}

function matchInterpretation(index: PlaceIndex, {nameWords, states}: Interpretation): NameMatch[] {
  const queryKey = getSearchKey(nameWords.join(' '));
  const maxTypoCount = getMaxTypoCount(queryKey);
  const minPopulation = states ? 0 : MIN_POPULATION_WITHOUT_STATE;
  return matchRows(findRowsByPrefix(index.names, queryKey.charAt(0)), states, header =>
    header.isKeyword || header.population < minPopulation
      ? RANKS.noMatch
      : RANKS.misspelled + countTypos(queryKey, header, maxTypoCount),
  );
}

/** Returns the rows whose name or state `words` misspell. The first letter of the name must be correct. */
export function matchMisspelledNames(index: PlaceIndex, words: string[]): NameMatch[] {
  return getInterpretations(words, matchMisspelledStates)
    .filter(interpretation => !hasTrailingCode(interpretation))
    .flatMap(interpretation => matchInterpretation(index, interpretation));
}
