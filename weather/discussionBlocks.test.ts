import {parseDiscussionBlocks} from 'weather/discussionBlocks';

function parseLines(...lines) {
  return parseDiscussionBlocks(lines.join('\n')).map(({kind, text}) => [kind, text]);
}

test('wrapped lines join into paragraphs that end at a blank line', () => {
  expect(parseLines('A front arrives ', 'after dark.', ' ', 'Then it clears.')).toEqual([
    ['paragraph', 'A front arrives after dark.'],
    ['paragraph', 'Then it clears.'],
  ]);
});

test('each list item is a bullet', () => {
  expect(parseLines('- Hot through', '  the week.', '* Storms Saturday.')).toEqual([
    ['bullet', 'Hot through the week.'],
    ['bullet', 'Storms Saturday.'],
  ]);
});

test.each(['Issued at 143 PM CDT Tue May 19 2026', 'Updated at 1816Z.', 'As of 300 AM Tuesday...'])(
  'the line %j is a timestamp',
  line => {
    expect(parseLines(line, 'Dry.')).toEqual([
      ['timestamp', line],
      ['paragraph', 'Dry.'],
    ]);
  },
);

test('a wrapped sentence that begins with a time is not a timestamp', () => {
  expect(parseLines('As of 200 PM storms were', 'moving east.')).toEqual([
    ['paragraph', 'As of 200 PM storms were moving east.'],
  ]);
});

test('a line that names an area is a subheading', () => {
  expect(parseLines('Eastern valleys...', 'Fog until noon.')).toEqual([
    ['subheading', 'Eastern valleys'],
    ['paragraph', 'Fog until noon.'],
  ]);
});

test('each entry in the list of alerts is a paragraph', () => {
  expect(
    parseLines('OK...Heat Advisory until 8 PM CDT this', '     evening.', '     Wind Advisory Friday.', 'AR...None.'),
  ).toEqual([
    ['paragraph', 'OK...Heat Advisory until 8 PM CDT this evening.'],
    ['paragraph', 'Wind Advisory Friday.'],
    ['paragraph', 'AR...None.'],
  ]);
});

test.each([
  ['with an indented header row', '         Tue   Wed\nTulsa     88    76'],
  ['of temperatures and probabilities', 'TUL 8 -3 / 100 30\nFSM 10 1 / 90 20'],
  ['with a single row', 'TUL  88  67  76  58'],
  ['with two groups of rows', 'Tulsa     88\n\nMiami     85'],
  ['with a ragged row', 'Date Tulsa\n---- -----\nMay 19   94'],
])('a table %s is unchanged', (_, table) => {
  expect(parseLines(table)).toEqual([['table', table]]);
});

test('prose with extra spaces is not a table', () => {
  expect(parseLines('Dry.  Warm.   Winds stay  light.')).toEqual([['paragraph', 'Dry. Warm. Winds stay light.']]);
});
