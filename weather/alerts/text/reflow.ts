/** The service wraps at 66 to 69 columns and then strips up to 12 columns of indentation. */
const MIN_WRAP_WIDTH = 54;
/** A longer line comes from a sender that does not wrap its text. */
const MAX_WRAP_WIDTH = 90;

/** Starts each list item of reflowed text. */
export const BULLET_PREFIX = '• ';
const BULLET_PATTERN = /^[*-] +/;
/** A period of a marine forecast, such as `.TUE NIGHT...`. */
const FORECAST_PERIOD_PATTERN = /^\.[A-Z]/;
const LIST_INTRODUCTION_PATTERN = /(\.\.\.|:)$/;
const COLUMN_GAP = ' '.repeat(4);

/** Whether the first word of `nextLine` would have fitted on `line`, and can begin a sentence. */
function isEarlyBreak(line: string, nextLine: string): boolean {
  const [nextWord = ''] = nextLine.split(' ', 1);
  return !line.endsWith(',') && /^[A-Z\d]/.test(nextWord) && `${line} ${nextWord}`.length < MIN_WRAP_WIDTH;
}

function isIntentionalBreak(line: string, nextLine: string): boolean {
  return (
    BULLET_PATTERN.test(nextLine) ||
    FORECAST_PERIOD_PATTERN.test(nextLine) ||
    (LIST_INTRODUCTION_PATTERN.test(line) && !/^[a-z]/.test(nextLine)) ||
    line.includes(COLUMN_GAP) ||
    nextLine.includes(COLUMN_GAP) ||
    line.length > MAX_WRAP_WIDTH ||
    isEarlyBreak(line, nextLine)
  );
}

function getLineSeparator(line: string, nextLine: string | undefined): string {
  if (nextLine === undefined) {
    return '';
  }
  if (isIntentionalBreak(line, nextLine)) {
    return '\n';
  }
  // Compound words and URLs wrap after a hyphen.
  return /\w-$/.test(line) ? '' : ' ';
}

/** Spaces do not align columns in a proportional font, so the cells of a table row are separated by commas. */
function formatLine(line: string): string {
  return line
    .replace(BULLET_PATTERN, BULLET_PREFIX)
    .replace(/^\.(?=[A-Z])/, '')
    .replace(/ +:/g, ':')
    .replace(/([\w)])(?:\.\.\.)? {4,}/g, '$1, ')
    .replace(/\s+/g, ' ');
}

export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(paragraph => paragraph !== '');
}

function reflowParagraph(paragraph: string): string {
  const lines = paragraph.split('\n').map(line => line.trim());
  return lines.map((line, index) => formatLine(line) + getLineSeparator(line, lines[index + 1])).join('');
}

/** Removes hard wraps and keeps paragraphs, list items and table rows. Changes only whitespace and punctuation. */
export function reflowText(text: string): string {
  return splitParagraphs(text).map(reflowParagraph).join('\n\n');
}
