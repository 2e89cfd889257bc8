import {BULLET_PREFIX, reflowText} from 'weather/alerts/text/reflow';

export interface DiscussionBlock {
  /** A `timestamp` says when a section was written. A `table` keeps its line breaks and spaces. */
  kind: 'paragraph' | 'bullet' | 'subheading' | 'timestamp' | 'table';
  text: string;
}

const TABLE_ROW_PATTERNS = [
  // A column gap. Prose has runs of spaces after punctuation, and occasionally one double space elsewhere.
  /[^\s.,;!?] {3,}\S|\S\t+\S|[^\s.,;!?] {2}\S.*[^\s.,;!?] {2}\S/,
  // A rule or a cell border
  /-{4}|={4}|\|/,
  // Temperatures and precipitation probabilities: `84 60 / 100 30`
  /(\d+ +-?){2}\/( +\d+){2}/,
];
/** A line such as `Issued at 143 PM MDT Wed Oct 7 2026`, `Updated at 1816Z.` or `As of 300 AM Tuesday...`. */
const TIMESTAMP_PATTERN = /^((issued|updated) (at )?\d{3,4}[\w ]{1,28}\.*|as of \d{3,4}[\w ]{1,28}\.{3})$/i;
/** A line such as `North Slope...` or `Record highs:`. */
const SUBHEADING_PATTERN = /^[A-Z][^.\n]{0,70}(\.\.\.|:)$/;
const BULLET_PATTERN = /^\s*[-*] /;
/** A numbered item, or an entry in the list of alerts: `AK...None.` or an indented line. */
const LIST_ENTRY_PATTERN = /^(\s*\d[.)] |[A-Z][A-Za-z ]{1,20}\.\.\.| {4,}[A-Z])/;
/** A paragraph is a table when this many of its lines, or half of them, are table rows. */
const SUFFICIENT_TABLE_ROW_COUNT = 3;

function isTable(lines: string[]): boolean {
  const rowCount = lines.filter(line => TABLE_ROW_PATTERNS.some(pattern => pattern.test(line))).length;
  return rowCount >= Math.min(SUFFICIENT_TABLE_ROW_COUNT, lines.length / 2);
}

/** Whether `line` begins a new block although no blank line separates it from `previousText`. */
function isBlockStart(previousText: string, line: string): boolean {
  if (/^\s*[a-z]/.test(line)) {
    return false;
  }
  return (
    BULLET_PATTERN.test(line) ||
    TIMESTAMP_PATTERN.test(line) ||
    TIMESTAMP_PATTERN.test(previousText) ||
    SUBHEADING_PATTERN.test(previousText) ||
    (previousText.endsWith('.') && LIST_ENTRY_PATTERN.test(line))
  );
}

function splitProse(lines: string[]): string[] {
  const groups: string[][] = [];
  for (const line of lines) {
    const lastGroup = groups.at(-1);
    if (lastGroup && !isBlockStart(lastGroup.join('\n').trim(), line)) {
      lastGroup.push(line);
    } else {
      groups.push([line]);
    }
  }
  return groups.map(group => group.join('\n'));
}

function parseProseBlock(wrappedText: string): DiscussionBlock {
  const text = reflowText(wrappedText);
  if (text.startsWith(BULLET_PREFIX)) {
    return {kind: 'bullet', text: text.slice(BULLET_PREFIX.length)};
  }
  if (TIMESTAMP_PATTERN.test(text)) {
    return {kind: 'timestamp', text};
  }
  return SUBHEADING_PATTERN.test(text)
    ? {kind: 'subheading', text: text.replace(/\.+$/, '')}
    : {kind: 'paragraph', text};
}

/** Reflows hard-wrapped `text`. Changes only whitespace and punctuation, and nothing in a table. */
export function parseDiscussionBlocks(text: string): DiscussionBlock[] {
  const blocks: DiscussionBlock[] = [];
  // A paragraph is a run of lines that are not blank. Its first line keeps its indentation.
  for (const paragraph of text.match(/^.*\S.*(\n.*\S.*)*/gm) ?? []) {
    const lines = paragraph.split('\n').map(line => line.trimEnd());
    const lastBlock = blocks.at(-1);
    if (!isTable(lines)) {
      blocks.push(...splitProse(lines).map(parseProseBlock));
    } else if (lastBlock?.kind === 'table') {
      // Groups of rows share their columns, so they must scroll together.
      lastBlock.text += `\n\n${lines.join('\n')}`;
    } else {
      blocks.push({kind: 'table', text: lines.join('\n')});
    }
  }
  return blocks;
}
