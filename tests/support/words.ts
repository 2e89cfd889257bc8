/** Splits `text` at all whitespace and punctuation. */
export function getWords(text) {
  return text.match(/[\p{L}\d]+/gu) ?? [];
}
