/** Checks the content of the committed index. */
import {readFileSync} from 'node:fs';

import {decodeNameEntry} from 'geocoding/indexFormat';
import {loadPlaceIndex} from 'geocoding/loadPlaceIndex';
import {searchPlaces} from 'geocoding/searchPlaces';
import {findRowsByPrefix} from 'geocoding/sortedTable';
import {groupByKey} from 'utils/groupByKey';

const index = loadPlaceIndex();

test('the index file is under 3 MB', () => {
  expect(readFileSync(require.resolve('assets/placeIndex.json')).length).toBeLessThan(3_000_000);
});

test('the index is printable ASCII', () => {
  expect((index.names + index.zipCodes).match(/[^ -~]/g)).toBeNull();
});

test('no two places have the same name, state and vicinity', () => {
  const entries = findRowsByPrefix(index.names, '').map(decodeNameEntry);
  const groups = groupByKey(entries, ({name, stateCode, vicinity}) => `${name} ${stateCode} ${vicinity}`);
  const conflicts = [...groups.values()].filter(group => new Set(group.map(entry => entry.coordinates.lat)).size > 1);
  expect(conflicts).toEqual([]);
});

test('San Francisco is downtown, not offshore', () => {
  expect(searchPlaces(index, 'San Francisco')[0].coordinates).toEqual({lat: 37.7749, lon: -122.4194});
});

test.each([
  ['new york city', 'New York, NY'],
  ['barrow ak', 'Utqiaġvik, AK'],
  ['boise id', 'Boise, ID'],
  ['nashville tn', 'Nashville, TN'],
  ['louisville ky', 'Louisville, KY'],
  ['lexington ky', 'Lexington, KY'],
  ['san buenaventura', 'Ventura, CA'],
  ['edison nj', 'Edison, NJ'],
  ['paw paw wv', 'Paw Paw, WV'],
])('the source rows for %j are one place, %s', (query, name) => {
  expect(searchPlaces(index, query)).toMatchObject([{name}]);
});
