import {fetchNearbyEchoes} from 'network/radar/nearbyEchoes';
import {createProviderClient, TULSA} from 'tests/support/providerClient';

test('the echoes come from the newest image', async () => {
  const {client, device} = createProviderClient('rain');

  const {time, echoes} = await fetchNearbyEchoes(client, TULSA, device.now);

  expect(new Date(time).toISOString()).toMatch('2026-05-19T18:38');
  expect(echoes[0].distanceKm).toBeLessThan(2);
});

test('an image of more than 20 min ago is not described', async () => {
  const {client, device} = createProviderClient('rain');

  await expect(fetchNearbyEchoes(client, TULSA, device.now + 20 * 60_000)).rejects.toThrow('is too old');
});
