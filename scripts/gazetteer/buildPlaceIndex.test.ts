import {searchPlaces} from 'geocoding/searchPlaces';
import {buildPlaceIndex} from 'scripts/gazetteer/buildPlaceIndex';

// Every row lies in Pennsylvania on the meridian 77° W, where 0.1° of latitude is 11 km. Every area is 25 km².

function createCityRow(name, lat, population, alternateNames = '') {
  return `1|${name}||${alternateNames}|${lat}|-77|P|PPL|US||PA|001|||${population}`.split('|');
}

function createCensusPlaceRow(legalName, lat) {
  return `PA|4200001||${legalName}||${legalName.endsWith('CDP') ? 'S' : 'A'}|25000000|0|||${lat}|-77`.split('|');
}

function createSubdivisionRow(legalName, lat) {
  return `PA|4200100001||${legalName}|A|25000000|0|||${lat}|-77`.split('|');
}

function createPostalRow(city, lat) {
  return `US|17001|${city}||PA|Adams|001|||${lat}|-77`.split('|');
}

/** Builds an index from `sources` and returns the name and latitude of each result for `query`. */
function searchSources(query, sources) {
  const index = buildPlaceIndex({
    geoNamesCities: [],
    geoNamesPostalCodes: [],
    censusPlaces: [],
    censusSubdivisions: [],
    censusZipCodeAreas: [],
    ...sources,
  });
  return searchPlaces(index, query).map(place => [place.name, place.coordinates.lat]);
}

const geoNamesCities = [createCityRow('Alder', 40, 9000, 'Old Mill')];

test('a place in both sources has the GeoNames point and the Census accents', () => {
  const censusPlaces = [createCensusPlaceRow('Aldér city', 40.1)];
  expect(searchSources('alder', {geoNamesCities, censusPlaces})).toEqual([['Aldér, PA', 40]]);
});

test('a distant place of the same name stays separate and gets a vicinity', () => {
  const sources = {
    geoNamesCities: [...geoNamesCities, createCityRow('Birch', 41.1, 8000)],
    censusPlaces: [
      createCensusPlaceRow('Alder city', 40),
      createCensusPlaceRow('Alder CDP', 41),
      createCensusPlaceRow('Birch city', 41.1),
    ],
  };
  expect(searchSources('alder', sources)).toEqual([
    ['Alder, PA', 40],
    ['Alder, PA (near Birch)', 41],
  ]);
});

test.each([
  ['merges a place at the same point', 40.01, ['Alder, PA', 40]],
  ['does not merge a neighbor', 40.1, ['Old Mill, PA', 40.1]],
])('an alternate name %s', (_rule, lat, expected) => {
  const censusPlaces = [createCensusPlaceRow('Old Mill CDP', lat)];
  expect(searchSources('old mill', {geoNamesCities, censusPlaces})).toEqual([expected]);
});

test.each([
  ['Alder City city', 'Alder City, PA'],
  ['Alder City', 'Alder City, PA'],
  ['Alder city (balance)', 'Alder, PA'],
  ['San Aldero (Alder) city', 'Alder, PA'],
])('the legal name %j gives %j', (legalName, expectedName) => {
  expect(searchSources('alder', {censusPlaces: [createCensusPlaceRow(legalName, 40)]})).toEqual([[expectedName, 40]]);
});

test.each([
  ['merges with an unincorporated place', 'Alder CDP', ['Alder, PA', 40]],
  ['stays separate from a city', 'Alder city', ['Alder Township, PA', 40.05]],
])('a township %s of its name', (_rule, legalName, expected) => {
  const censusPlaces = [createCensusPlaceRow(legalName, 40)];
  const censusSubdivisions = [createSubdivisionRow('Alder township', 40.05)];
  expect(searchSources('alder twp', {censusPlaces, censusSubdivisions})).toEqual([expected]);
});

test('a GeoNames row with the population of a distant town of its name is omitted', () => {
  const censusPlaces = [createCensusPlaceRow('Alder city', 42)];
  expect(searchSources('alder', {geoNamesCities, censusPlaces})).toEqual([['Alder, PA', 42]]);
});

test('a city that only the postal data lists becomes a place', () => {
  expect(searchSources('mcalder', {geoNamesPostalCodes: [createPostalRow('Mc Alder', 40)]})).toEqual([
    ['McAlder, PA', 40],
  ]);
});

test.each([
  [40.01, 40.5],
  [40.5, 40.01],
])('of the conflicting ZIP code latitudes %d and %d, the one nearer to the city is used', (geoNamesLat, censusLat) => {
  const geoNamesPostalCodes = [createPostalRow('Alder', geoNamesLat)];
  const censusZipCodeAreas = [`17001|25000000|0|||${censusLat}|-77`.split('|')];
  expect(searchSources('17001', {geoNamesCities, geoNamesPostalCodes, censusZipCodeAreas})).toEqual([
    ['Alder, PA 17001', 40.01],
  ]);
});
