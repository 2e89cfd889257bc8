import fc from 'fast-check';

import {getParsedWords} from 'tests/support/discussions';
import {getWords} from 'tests/support/words';
import {parseDiscussion} from 'weather/discussion';

const HEADER = 'FXUS64 KTSA 191720\nAFDTSA\n\nNational Weather Service Tulsa OK\n1220 PM CDT Tue May 19 2026';

function parseBody(body) {
  return parseDiscussion(`\n${HEADER}\n\n${body}`);
}

function getTitles(body) {
  return parseBody(body).sections.map(section => section.title);
}

test('the header ends at the issuance time and names the office', () => {
  expect(parseBody('.SYNOPSIS...\nDry.')).toMatchObject({header: HEADER, officeName: 'Tulsa OK', introduction: []});
});

test('a headline before the first section is the introduction', () => {
  expect(parseBody('...TORNADOES POSSIBLE TODAY...\n\n.SYNOPSIS...\nStorms.').introduction).toEqual([
    {kind: 'paragraph', text: '...TORNADOES POSSIBLE TODAY...'},
  ]);
});

test.each([
  ['.SYNOPSIS...\n', 'SYNOPSIS', null],
  ['.UPDATE...', 'UPDATE', null],
  ['.SHORT TERM /Tonight/Wednesday/... \n', 'SHORT TERM', 'Tonight/Wednesday'],
  ['.Long Term(Friday onward)...\n', 'Long Term', 'Friday onward'],
  ['.PRELIMINARY POINT TEMPS/POPS...\n', 'PRELIMINARY POINT TEMPS/POPS', null],
  ['.MARINE\n... ', 'MARINE', null],
  ['.MARINE\n', 'MARINE', null],
])('the heading %j has the title %j and the period %j', (heading, title, period) => {
  expect(parseBody(`${heading}Dry.`).sections).toEqual([{title, period, blocks: [{kind: 'paragraph', text: 'Dry.'}]}]);
});

test('a section without an end marker ends at the next heading', () => {
  expect(getTitles('.SYNOPSIS...\nDry.\n.MARINE...\nCalm.')).toEqual(['SYNOPSIS', 'MARINE']);
});

test('an end marker that follows a sentence is removed', () => {
  expect(parseBody('.SYNOPSIS...\nDry.&&').sections[0].blocks).toEqual([{kind: 'paragraph', text: 'Dry.'}]);
});

test('a line that begins with a decimal point is not a heading', () => {
  expect(getTitles('.HYDROLOGY...\nTotals stay under\n.25 inch...at most.')).toEqual(['HYDROLOGY']);
});

test('the text after the end of the product is the signature', () => {
  expect(parseBody('.SYNOPSIS...\nDry.\n\n&&\n\n$$\n\nSYNOPSIS...07\n').signature).toBe('SYNOPSIS...07');
});

test('sections after the end of the product remain sections', () => {
  expect(getTitles('.UPDATE...\nDry.\n$$\n.PREV DISCUSSION...\nWet.')).toEqual(['UPDATE', 'PREV DISCUSSION']);
});

test('carriage returns are ignored', () => {
  expect(parseDiscussion('.SYNOPSIS...\r\r\nDry and\r\r\nwarm.').sections[0].blocks[0].text).toBe('Dry and warm.');
});

test('text in no known format is the introduction', () => {
  expect(parseDiscussion('Dry all week.')).toMatchObject({
    officeName: null,
    introduction: [{kind: 'paragraph', text: 'Dry all week.'}],
    sections: [],
  });
});

test('any text keeps all of its words, in order', () => {
  const tokens = fc.constantFrom(
    ...['\n', '\n\n', ' ', '  ', '     ', '\t', '.', '...', ':', '/', ' /', '(', ')', '-', '- ', '* ', '|', '&&', '$$'],
    ...['\n.SHORT TERM', 'Rain', 'likely', 'OK...None.', '84 60 / 10 0', 'Issued at 241 PM CDT Tue', HEADER],
  );
  const property = fc.property(fc.string({unit: tokens, maxLength: 60, size: 'max'}), text => {
    expect(getParsedWords(text)).toEqual(getWords(text));
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});
