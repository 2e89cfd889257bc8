import {createRelayGateway} from 'services/relayGateway';
import {DENVER_ZONES} from 'tests/support/models';
import {createStubClient, settleWithFakeTimers} from 'tests/support/stubClient';

jest.useFakeTimers();

function createGateway(status, relayUrl = 'https://relay.example') {
  const {client, requests} = createStubClient(() => ({status}));
  return {gateway: createRelayGateway({httpClient: client, relayUrl, pushSource: {}}), requests};
}

test('a subscription is a PUT of only the token and the zone codes', async () => {
  const {gateway, requests} = createGateway(204);

  await gateway.syncMonitored('ios:abc', [{...DENVER_ZONES, nearestTown: 'Denver, CO'}]);

  expect(requests).toMatchObject([{url: 'https://relay.example/v1/subscription', config: {method: 'put'}}]);
  expect(JSON.parse(requests[0].config.data)).toEqual({
    token: 'ios:abc',
    zones: [{forecastZone: 'COZ040', county: 'COC031', fireZone: 'COZ240'}],
  });
});

test.each([200, 400, 503])('a subscription that is answered with %i fails', async status => {
  const result = await settleWithFakeTimers(createGateway(status).gateway.syncMonitored('ios:abc', []));

  expect(result.status).toBe('rejected');
});

test.each([
  [200, 'fulfilled'],
  [204, 'rejected'],
  [503, 'rejected'],
])('a health check that is answered with %i is %s', async (status, expectedStatus) => {
  expect((await settleWithFakeTimers(createGateway(status).gateway.checkHealth())).status).toBe(expectedStatus);
});

test('the relay address can have a path and a trailing slash', async () => {
  const {gateway, requests} = createGateway(200, 'https://example.com/relay/');

  await gateway.checkHealth();

  expect(requests[0].url).toBe('https://example.com/relay/health');
});
