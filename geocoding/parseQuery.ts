import {getEditDistance, getMaxTypoCount} from 'geocoding/editDistance';
import {splitWords} from 'geocoding/searchKey';
import {getStateSpellings, STATE_NAMES} from 'geocoding/states';

/** By state code. `ma` is a complete match of Massachusetts, and a partial match of Maine and Maryland. */
export type StateMatches = Map<string, 'complete' | 'partial'>;

/** One division of a query into a name and a state. */
export interface Interpretation {
  nameWords: string[];
  /** Null when the name is the whole query. */
  states: StateMatches | null;
}

const COUNTRY_SPELLINGS = ['usa', 'unitedstatesofamerica'];

const STATE_SPELLINGS = Object.keys(STATE_NAMES).map(stateCode => ({
  stateCode,
  spellings: [stateCode, ...getStateSpellings(stateCode)].map(spelling => splitWords(spelling).join('')),
}));

function isCountryPrefix(text: string): boolean {
  return COUNTRY_SPELLINGS.some(spelling => spelling.startsWith(text));
}

/** Returns the states that `words` can mean. The country may follow a state. Alone, it matches every state. */
export function matchStates(words: readonly string[]): StateMatches {
  const text = words.join('');
  const isAnyState = isCountryPrefix(text);
  const matches: StateMatches = new Map();
  for (const {stateCode, spellings} of STATE_SPELLINGS) {
    if (
      isAnyState ||
      spellings.some(spelling => text.startsWith(spelling) && isCountryPrefix(text.slice(spelling.length)))
    ) {
      matches.set(stateCode, 'complete');
    } else if (spellings.some(spelling => spelling.startsWith(text))) {
      matches.set(stateCode, 'partial');
    }
  }
  return matches;
}

/** Like `matchStates`, but falls back to the states whose names `words` misspell. */
export function matchMisspelledStates(words: readonly string[]): StateMatches {
  const matches = matchStates(words);
  if (matches.size > 0) {
    return matches;
  }
  const text = words.join('');
  const maxTypoCount = getMaxTypoCount(text);
  const similarStates = STATE_SPELLINGS.filter(({spellings}) =>
    spellings.some(spelling => getEditDistance(text, spelling, maxTypoCount) <= maxTypoCount),
  );
  return new Map(similarStates.map(({stateCode}) => [stateCode, 'partial']));
}

/**
 * Returns every interpretation of `words`, because a space does not show where the name ends: `fort wa` is Fort Wayne,
 * or a fort in Washington.
 */
export function getInterpretations(words: string[], getStates: (words: string[]) => StateMatches): Interpretation[] {
  const interpretations: Interpretation[] = [{nameWords: words, states: null}];
  for (let nameWordCount = 1; nameWordCount < words.length; nameWordCount += 1) {
    const states = getStates(words.slice(nameWordCount));
    if (states.size > 0) {
      interpretations.push({nameWords: words.slice(0, nameWordCount), states});
    }
  }
  return interpretations;
}
