import {getResponseBody, listResponses} from 'tests/recordings/recordedResponses';
import {getParsedWords} from 'tests/support/discussions';
import {getWords} from 'tests/support/words';
import {parseDiscussion} from 'weather/discussion';

function parseRecording(name) {
  return parseDiscussion(getResponseBody('discussion', name).productText);
}

function listTables(name) {
  return parseRecording(name)
    .sections.flatMap(section => section.blocks)
    .filter(block => block.kind === 'table');
}

test.each(listResponses('discussion'))('$name keeps every word, in order', ({body: {productText}}) => {
  expect(getParsedWords(productText)).toEqual(getWords(productText));
});

test.each([
  ['denver', 'Denver/Boulder CO', 4],
  ['utqiagvik', 'Fairbanks AK', 6],
  ['san-juan', 'San Juan PR', 7],
  ['afd-PSR', 'Phoenix AZ', 7],
  ['phoenix', 'Phoenix AZ', 8],
])('the discussion of %s is from %s and has %i sections', (name, expectedOffice, expectedCount) => {
  const {officeName, sections} = parseRecording(name);
  expect([officeName, sections.length]).toEqual([expectedOffice, expectedCount]);
});

test.each(['denver', 'utqiagvik', 'san-juan', 'afd-PSR'])('no prose of %s is parsed as a table', name => {
  expect(listTables(name)).toEqual([]);
});

test('the four lines of the Phoenix record table are unchanged', () => {
  const [recordedTable] = /^Date Yuma.*(\n.+){3}/m.exec(getResponseBody('discussion', 'phoenix').productText);
  expect(listTables('phoenix')).toEqual([{kind: 'table', text: recordedTable}]);
});
