import {getPrefixKeys, splitWords} from 'geocoding/searchKey';

/** Returns the length of the longest prefix of `title` with which the query starts, compared as search keys. */
export function getMatchedLength(title: string, queryWords: readonly string[]): number {
  const queryKeys = getPrefixKeys(queryWords);
  const isQueryPrefix = (text: string): boolean =>
    getPrefixKeys(splitWords(text)).some(key => queryKeys.some(queryKey => queryKey.startsWith(key)));

  let length = isQueryPrefix(title) ? title.length : 0;
  while (length < title.length && isQueryPrefix(title.slice(0, length + 1))) {
    length += 1;
  }
  return title.slice(0, length).replace(/[ -]$/, '').length;
}
