import {fetchRadarImage, fetchRadarTimes} from 'network/radar/wms';
import {TULSA_COORDINATES} from 'tests/support/alerts';
import {createProviderClient} from 'tests/support/providerClient';
import {findNearbyEchoes, getSearchArea} from 'weather/radar/echoes';

const AREA = getSearchArea(TULSA_COORDINATES);

async function fetchEchoes(profileName, selectTime = times => times.at(-1)) {
  const {client} = createProviderClient(profileName);
  const time = selectTime(await fetchRadarTimes(client, AREA.region));
  return findNearbyEchoes(await fetchRadarImage(client, AREA, time), AREA.extent, TULSA_COORDINATES);
}

const isHeavy = ({dbz}) => dbz >= 40;

test.each([
  ['severeStorms', true, true],
  ['winterStorm', true, false],
  ['heatAndSmoke', false, false],
])('%s has echoes: %s, heavy ones: %s', async (profileName, hasEchoes, hasHeavyEchoes) => {
  const echoes = await fetchEchoes(profileName);

  expect([echoes.length > 0, echoes.some(isHeavy)]).toEqual([hasEchoes, hasHeavyEchoes]);
});

test('a storm approaches its city', async () => {
  const earlierEcho = (await fetchEchoes('severeStorms', times => times.at(-15))).find(isHeavy);
  const newestEcho = (await fetchEchoes('severeStorms')).find(isHeavy);

  expect(newestEcho.distanceKm).toBeLessThan(earlierEcho.distanceKm);
});

test('an expired time gives a transparent image', async () => {
  expect(await fetchEchoes('rain', ([oldestTime]) => oldestTime - 120_000)).toEqual([]);
});

test('an invalid request gives XML with status 200', async () => {
  const {client} = createProviderClient();

  const response = await client.get('https://opengeo.ncep.noaa.gov/geoserver/conus/conus_bref_qcd/ows?bbox=0');

  expect(response).toMatchObject({status: 200, data: expect.stringContaining('<ServiceException>')});
});
