const ABBREVIATIONS = new Map([
  ['afb', 'airforcebase'],
  ['bch', 'beach'],
  ['ft', 'fort'],
  ['hts', 'heights'],
  ['jct', 'junction'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['spgs', 'springs'],
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['twp', 'township'],
]);

/** These letters are abbreviations only as the first of several words. */
const DIRECTIONS = new Map([
  ['n', 'north'],
  ['e', 'east'],
  ['s', 'south'],
  ['w', 'west'],
]);

/** Splits `text` into lower-case words without accents, punctuation or symbols. Full-width characters become ASCII. */
export function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'`‘’ʻʼ]/gu, '')
    .replace(/\b ?&/g, ' and ');
  return plainText.match(/[\p{L}\d]+/gu) ?? [];
}

function expandAbbreviations(words: readonly string[]): string[] {
  return words.map((word, wordIndex) => {
    const direction = wordIndex === 0 && words.length > 1 ? DIRECTIONS.get(word) : undefined;
    return direction ?? ABBREVIATIONS.get(word) ?? word;
  });
}

/** Returns the form in which names are compared: `St. Louis` and `saint louis` both give `saintlouis`. */
export function getSearchKey(name: string): string {
  return expandAbbreviations(splitWords(name)).join('');
}

/** Returns the search keys of a name whose last word may be incomplete: `ft st` gives `fortsaint` and `fortst`. */
export function getPrefixKeys(words: readonly string[]): string[] {
  const expandedWords = expandAbbreviations(words);
  const keyWithLiteralLastWord = [...expandedWords.slice(0, -1), ...words.slice(-1)].join('');
  return [...new Set([expandedWords.join(''), keyWithLiteralLastWord])];
}
