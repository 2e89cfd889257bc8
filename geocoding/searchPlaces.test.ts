import fc from 'fast-check';

import {loadPlaceIndex} from 'geocoding/loadPlaceIndex';
import {searchPlaces} from 'geocoding/searchPlaces';

const findPlaces = query => searchPlaces(loadPlaceIndex(), query);
const findNames = query => findPlaces(query).map(place => place.name);

test('a city has a title, a state, a name to save and central coordinates', () => {
  expect(findPlaces('denv')[0]).toEqual({
    key: 'Denver, CO',
    title: 'Denver',
    subtitle: 'Colorado',
    matchedLength: 4,
    name: 'Denver, CO',
    coordinates: {lat: 39.7392, lon: -104.9847},
  });
});

test.each([
  'Denver',
  ' denver,co ',
  'Denver Colorado',
  'denver,',
  'denver c',
  'Denver, Colo.',
  'denver co usa',
  'denver co unit',
  'Denver, U.S.A.',
  'Denver, CO 802',
  'Denver, CO 10001',
  'DENVER\u00a0CO\n',
  'ｄｅｎｖｅｒ',
  'Denver 🌧️',
  '"Denver"',
  'denver colorodo',
])('%j finds Denver first', query => {
  expect(findNames(query)[0]).toBe('Denver, CO');
});

describe.each([
  [
    'abbreviations are equivalent to their words',
    [
      ['st louis', 'St. Louis, MO'],
      ['st. louis, mo', 'St. Louis, MO'],
      ['saint louis', 'St. Louis, MO'],
      ['stlouis', 'St. Louis, MO'],
      ['Saint Paul', 'Saint Paul, MN'],
      ['ft worth', 'Fort Worth, TX'],
      ['mt vernon', 'Mount Vernon, NY'],
      ['n las vegas', 'North Las Vegas, NV'],
      ['tampa fla', 'Tampa, FL'],
    ],
  ],
  [
    'accents, punctuation and spaces are ignored',
    [
      ['canon city', 'Cañon City, CO'],
      ['Utqiagvik', 'Utqiaġvik, AK'],
      ['hagatna', 'Hagåtña, GU'],
      ['winston salem', 'Winston-Salem, NC'],
      ['coeur d’alene', "Coeur d'Alene, ID"],
      ["o'fallon", "O'Fallon, MO"],
      ['ofallon', "O'Fallon, MO"],
      ['mc allen', 'McAllen, TX'],
    ],
  ],
  [
    'the largest place of a name is first',
    [
      ['New York', 'New York, NY'],
      ['Brooklyn', 'Brooklyn, NY'],
      ['washington', 'Washington, DC'],
      ['Natick', 'Natick, MA'],
      ['charlotte amalie', 'Charlotte Amalie, VI'],
    ],
  ],
  [
    'a state after the name selects the place',
    [
      ['Washington DC', 'Washington, DC'],
      ['San Juan PR', 'San Juan, PR'],
      ['portland me', 'Portland, ME'],
      ['portland, or', 'Portland, OR'],
      ['portland ma', 'Portland, ME'],
      ['new york ny', 'New York, NY'],
      ['kansas city ks', 'Kansas City, KS'],
      ['san fran ca', 'San Francisco, CA'],
      ['victor ia', 'Victor, IA'],
    ],
  ],
  [
    'a state code can be the start of a word',
    [
      ['in', 'Indianapolis, IN'],
      ['or', 'Orlando, FL'],
      ['la crosse', 'La Crosse, WI'],
      ['new or', 'New Orleans, LA'],
      ['fort wa', 'Fort Wayne, IN'],
    ],
  ],
  [
    'a nickname, a former name, later words or a territory find a city',
    [
      ['NYC', 'New York, NY'],
      ['LA', 'Los Angeles, CA'],
      ['barrow', 'Utqiaġvik, AK'],
      ['lake tahoe', 'South Lake Tahoe, CA'],
      ['puerto rico', 'San Juan, PR'],
    ],
  ],
  [
    'a typo is tolerated',
    [
      ['Pittsburg PA', 'Pittsburgh, PA'],
      ['Albequerque', 'Albuquerque, NM'],
      ['albeq', 'Albuquerque, NM'],
      ['Cincinatti', 'Cincinnati, OH'],
      ['Tuscon az', 'Tucson, AZ'],
    ],
  ],
])('%s', (_rule, cases) => {
  test.each(cases)('%j finds %s first', (query, expectedName) => {
    expect(findNames(query)[0]).toBe(expectedName);
  });
});

describe.each([
  [
    'a foreign place',
    ['Toronto, Canada', 'Paris, France', 'paris france', 'London UK', 'Vancouver BC', 'Tokyo', '東京'],
  ],
  ['a street address', ['1600 Pennsylvania Ave NW, Washington, DC 20500', '100 Main St', '12345 Main St']],
  ['a query without a letter or digit', ['', '   ', '🌪️', '.,;|', ' & ', '(*']],
])('%s finds nothing', (_description, queries) => {
  test.each(queries)('%j', query => {
    expect(findPlaces(query)).toEqual([]);
  });
});

test('an exact match precedes a larger prefix match', () => {
  expect(findNames('pittsburg')[0]).toBe('Pittsburg, CA');
});

test('similar names are not offered beside a match', () => {
  expect(findNames('boston ma')).not.toContain('Bolton, MA');
});

test('a short prefix gives 20 results', () => {
  expect(findPlaces('s')).toHaveLength(20);
});

test('exact matches are listed beyond the limit of 20', () => {
  expect(findPlaces('washington twp oh')).toHaveLength(45);
});

test('places of one name in one state differ in subtitle and saved name', () => {
  expect(findPlaces('washington heights ny')).toMatchObject([
    {subtitle: 'New York', name: 'Washington Heights, NY'},
    {subtitle: 'Orange County, New York', name: 'Washington Heights, NY (Orange County)'},
  ]);
});

test.each([
  [100, 1],
  [101, 0],
])('a query of %d characters gives %d results', (length, expectedCount) => {
  expect(findPlaces('Natick'.padEnd(length))).toHaveLength(expectedCount);
});

test('any text gives unique keys and matched lengths within the titles', () => {
  const queries = fc.oneof(fc.string({unit: 'binary'}), fc.stringMatching(/^[a-z0-9 ,.'-]{1,8}$/));
  fc.assert(
    fc.property(queries, query => {
      const places = findPlaces(query);
      expect(new Set(places.map(place => place.key)).size).toBe(places.length);
      expect(places.filter(place => place.matchedLength > place.title.length)).toEqual([]);
    }),
    {seed: 1, numRuns: 100},
  );
});
