import {type DiscussionBlock, parseDiscussionBlocks} from 'weather/discussionBlocks';

interface DiscussionSection {
  /** As the office wrote it, such as `SHORT TERM`. */
  title: string;
  /** The time that the section covers, such as `Through Sunday`. */
  period: string | null;
  blocks: DiscussionBlock[];
}

/** `header`, `introduction`, `sections` and `signature` together have every word of the product, in order. */
interface ParsedDiscussion {
  /** For example `Denver/Boulder CO`. */
  officeName: string | null;
  /** The routing codes, the names of the product and the office, and the issuance time. */
  header: string;
  /** Headlines and any other text before the first section. */
  introduction: DiscussionBlock[];
  sections: DiscussionSection[];
  /** The names or initials of the authors. */
  signature: string;
}

/** The first lines, through one such as `515 PM MDT Wed Oct 7 2026`. None of them is a heading. */
const HEADER_PATTERN = /^((?!\.).*\n){0,12}?\d{3,4} [AP]M .* \d{4}\b/;
const OFFICE_PATTERN = /^National Weather Service (.+)/im;
/** A section begins at a line such as `.SHORT TERM /Through Sunday/...`. */
const SECTION_START_PATTERN = /(?=^\.[A-Z])/m;
/** The closing dots can be missing or on the next line, and text can follow them. */
const HEADING_PATTERN = /^\.([A-Z].*?)(?: *\n?\.{2,}|$)/m;
/** The period is between slashes or in parentheses. */
const TITLE_WITH_PERIOD_PATTERN = /^(.+?)(?: +\/| *\()([^()]+)[/)]$/;
/** An optional `&&` ends a section, and `$$` ends the product. */
const END_MARKER_PATTERN = /&&|\$\$/g;

function parseBody(text: string): DiscussionBlock[] {
  return parseDiscussionBlocks(text.replace(END_MARKER_PATTERN, '\n\n'));
}

function parseSection(text: string): DiscussionSection {
  const [headingLine = '', heading = ''] = HEADING_PATTERN.exec(text) ?? [];
  const [, title = heading, period = null] = TITLE_WITH_PERIOD_PATTERN.exec(heading) ?? [];
  return {title, period, blocks: parseBody(text.slice(headingLine.length))};
}

/** The signature follows the last `$$`. An update can have an earlier discussion there instead. */
function splitSignature(text: string): {body: string; signature: string} {
  const index = text.lastIndexOf('$$');
  const signature = text.slice(index + '$$'.length);
  return index === -1 || SECTION_START_PATTERN.test(signature)
    ? {body: text, signature: ''}
    : {body: text.slice(0, index), signature};
}

/** Parses the text of an Area Forecast Discussion. Text in no known format becomes the introduction. */
export function parseDiscussion(productText: string): ParsedDiscussion {
  const text = productText.replaceAll('\r', '');
  const header = HEADER_PATTERN.exec(text)?.[0] ?? '';
  const {body, signature} = splitSignature(text.slice(header.length));
  // The line break makes the first part the introduction even when the body begins with a heading.
  const [introduction = '', ...sections] = `\n${body}`.split(SECTION_START_PATTERN);
  return {
    officeName: OFFICE_PATTERN.exec(header)?.[1]?.trim() ?? null,
    header: header.trim(),
    introduction: parseBody(introduction),
    sections: sections.map(parseSection),
    signature: signature.trim(),
  };
}
