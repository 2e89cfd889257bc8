import {fetchAddressMatches} from 'network/census/geocoder';
import {readRecording} from 'tests/recordings/readRecording';
import {createConstantClient} from 'tests/support/stubClient';

const bodiesByCase = readRecording('census_geocoder/geographies_responses.json');

const fetchPlaces = (body, status) => fetchAddressMatches(createConstantClient(body, status), '100 Main St');

test('a locations response gives a named place', async () => {
  expect(await fetchPlaces(readRecording('census_geocoder/locations_match.json'))).toMatchObject([
    {name: '4600 Silver Hill Rd, Washington, DC', coordinates: {lat: 38.846, lon: -76.9274}},
  ]);
});

test.each([
  ['cheyenne_wy_at_large', '200 W 24th St, Cheyenne, WY'],
  ['montpelier_vt_at_large', '115 State St, Montpelier, VT'],
  ['san_juan_pr_resident_commissioner', '63 Cll De La Fortaleza, San Juan, PR'],
  ['seattle_wa_07', '400 Broad St, Seattle, WA'],
  ['washington_dc_delegate', '1600 Pennsylvania Ave NW, Washington, DC'],
])('%s gives %s', async (caseName, name) => {
  expect(await fetchPlaces(bodiesByCase[caseName])).toMatchObject([{name}]);
});

test.each([
  ['agreeing_two_matches_ma_01', 2],
  ['ambiguous_springfield', 7],
])('%s gives %d different subtitles', async (caseName, expectedCount) => {
  const places = await fetchPlaces(bodiesByCase[caseName]);
  expect(new Set(places.map(place => place.subtitle)).size).toBe(expectedCount);
});

test('no match gives an empty list', async () => {
  expect(await fetchPlaces(bodiesByCase.no_match)).toEqual([]);
});

test('a 400 response is a failure', async () => {
  await expect(fetchPlaces(bodiesByCase.error_blank_address_400, 400)).rejects.toMatchObject({response: {status: 400}});
});
