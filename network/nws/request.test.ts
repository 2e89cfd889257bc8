import {requestNws} from 'network/nws/request';
import {createStubClient} from 'tests/support/stubClient';

test('commas in query values stay literal', async () => {
  const {client, requests} = createStubClient(() => ({body: {}}));
  await requestNws(client, '/alerts/active', {params: {zone: 'COZ040,COC031'}});
  expect(requests[0].url).toBe('https://api.weather.gov/alerts/active?zone=COZ040,COC031');
});
