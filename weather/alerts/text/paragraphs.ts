import {reflowText, splitParagraphs} from 'weather/alerts/text/reflow';

export interface Paragraph {
  /** In upper case, such as `WHAT`. Null for free text. */
  label: string | null;
  /** Reflowed, without the label. */
  text: string;
}

/** Each pattern captures the label of a reflowed paragraph, and matches only if text follows it. */
const LABEL_PATTERNS = [
  // `• WHAT...`, or `• STORM SURGE` on its own line above a list
  /^• ([A-Z][A-Z/]*(?: [A-Z/]+){0,3})(?:\.\.\.|(?=\n• ))\s*(?=\S)/,
  // `HAZARD...`
  /^(WHAT|WHERE|WHEN|HAZARD|SOURCE|IMPACTS?|ADDITIONAL DETAILS|HEALTH INFORMATION)\.\.\.\s*(?=\S)/,
  // `• Affected Area:` or `• Winds...`
  /^• ([A-Z][A-Za-z]+(?: [A-Z][A-Za-z]+){0,2})(?::\s|\.\.\.)\s*(?=\S)/,
];

/** The whitespace before `* WHERE...`. Some messages have spaces there instead of a blank line. */
const BULLET_LABEL_GAP_PATTERN = /\s(?=\* [A-Z][A-Z /]+\.\.\.)/g;
/** A label that a blank line separates from its text. */
const DETACHED_LABEL_PATTERN = /^(\* [A-Z][A-Z /]+\.\.\.)\n\s+(?=[^\s*])/gm;
/** A first line such as `TORMLB`, which routes the product within the service. */
const PRODUCT_CODE_PATTERN = /^[A-Z]{3}[A-Z\d]{3}\n\n/;

/** Reflows `description` so that each labelled bullet is one paragraph. */
export function reflowDescription(description: string): string {
  return reflowText(description.replace(BULLET_LABEL_GAP_PATTERN, '\n\n').replace(DETACHED_LABEL_PATTERN, '$1\n'));
}

function parseParagraph(paragraph: string): Paragraph {
  const match = LABEL_PATTERNS.map(pattern => pattern.exec(paragraph)).find(result => result !== null);
  if (!match) {
    return {label: null, text: paragraph};
  }
  const [prefix, label = ''] = match;
  return {label: label.toUpperCase(), text: paragraph.slice(prefix.length)};
}

/** Returns all of `description` except its product code. */
export function parseParagraphs(description: string): Paragraph[] {
  return splitParagraphs(reflowDescription(description).replace(PRODUCT_CODE_PATTERN, '')).map(parseParagraph);
}
