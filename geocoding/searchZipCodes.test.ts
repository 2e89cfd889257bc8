import {loadPlaceIndex} from 'geocoding/loadPlaceIndex';
import {searchPlaces} from 'geocoding/searchPlaces';

const index = loadPlaceIndex();
const findTitles = query => searchPlaces(index, query).map(place => place.title);

test('a ZIP code has its own coordinates and the name of its city', () => {
  expect(searchPlaces(index, '80202')).toEqual([
    {
      key: '80202',
      title: '80202',
      subtitle: 'Denver, Colorado',
      matchedLength: 5,
      name: 'Denver, CO 80202',
      coordinates: {lat: 39.7491, lon: -104.9946},
    },
  ]);
});

test.each([
  '80202-1234',
  '80202-12',
  '802021234',
  '８０２０２',
  'Denver, CO 80202',
  'CO 80202',
  '80202 Denver',
  'Denver, CO 80202-1234, USA',
])('%j finds only 80202', query => {
  expect(findTitles(query)).toEqual(['80202']);
});

test.each([
  ['02134', 'Allston, Massachusetts'],
  ['Boston MA 02134', 'Allston, Massachusetts'],
  ['20500', 'Washington, District of Columbia'],
  ['78501', 'McAllen, Texas'],
  ['99723', 'Utqiaġvik, Alaska'],
  ['00901', 'San Juan, Puerto Rico'],
  ['00802', 'Charlotte Amalie, U.S. Virgin Islands'],
  ['96910', 'Hagåtña, Guam'],
  ['96799', 'Pago Pago, American Samoa'],
  ['96950', 'Saipan, Northern Mariana Islands'],
])('%s lies in %s', (query, subtitle) => {
  expect(searchPlaces(index, query)).toMatchObject([{subtitle}]);
});

test('an incomplete ZIP code lists its completions in numeric order', () => {
  expect(findTitles('802').slice(0, 3)).toEqual(['80201', '80202', '80203']);
});

test.each([
  ['unassigned', '00000'],
  ['overseas military', '09001'],
  ['Marshall Islands', '96960'],
])('the %s ZIP code %s finds nothing', (_description, query) => {
  expect(findTitles(query)).toEqual([]);
});

test.each(['10001 Broadway', 'PO Box 12345', '75001 Paris'])('the five digits of %j are not a ZIP code', query => {
  expect(findTitles(query)).toEqual([]);
});
