import {getWords} from 'tests/support/words';
import {parseDiscussion} from 'weather/discussion';

/** Parses `productText` and returns the words of all its parts, in order. */
export function getParsedWords(productText) {
  const {header, introduction, sections, signature} = parseDiscussion(productText);
  const getTexts = blocks => blocks.map(block => block.text);
  const sectionTexts = sections.flatMap(({title, period, blocks}) => [title, period, ...getTexts(blocks)]);
  return getWords([header, ...getTexts(introduction), ...sectionTexts, signature].join(' '));
}
