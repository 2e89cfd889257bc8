import {fetchNearbyEchoes} from 'network/radar/nearbyEchoes';
import {TULSA_COORDINATES} from 'tests/support/alerts';
import {createProviderClient} from 'tests/support/providerClient';
import {MINUTE_MS} from 'utils/time';

test('the echoes come from the newest image', async () => {
  const {client, device} = createProviderClient('rain');

  const {time, echoes} = await fetchNearbyEchoes(client, TULSA_COORDINATES, device.now);

  expect(new Date(time).toISOString()).toMatch('2026-05-19T18:38');
  expect(echoes[0].distanceKm).toBeLessThan(2);
});

test('an image older than 20 min is rejected', async () => {
  const {client, device} = createProviderClient('rain');

  await expect(fetchNearbyEchoes(client, TULSA_COORDINATES, device.now + 20 * MINUTE_MS)).rejects.toThrow('is too old');
});
