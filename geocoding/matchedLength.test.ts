import {getMatchedLength} from 'geocoding/matchedLength';

test.each([
  ['denver co', 'Denver', 'Denver'],
  ['cano', 'Cañon City', 'Caño'],
  ['ft w', 'Fort Worth', 'Fort W'],
  ['saint lo', 'St. Louis', 'St. Lo'],
  ['st', 'Stockton', 'St'],
  ['ofa', "O'Fallon", "O'Fa"],
  ['winston', 'Winston-Salem', 'Winston'],
  ['barrow', 'Utqiaġvik', ''],
])('%j matches %j up to %j', (query, title, expectedPrefix) => {
  expect(title.slice(0, getMatchedLength(title, query.split(' ')))).toBe(expectedPrefix);
});
