import fc from 'fast-check';

import {ENDPOINTS} from 'dev/providers/routes';
import {createHttpClient} from 'network/httpClient';
import {updatePosition} from 'network/queries/position';
import {completeRefresh, createHeadlessRuntime} from 'tests/support/headlessRuntime';

const LOAD_COUNT = 500;
const MAX_REQUESTS_PER_LOAD = 40;
/** 4 of 20 outcomes are failures. */
const OUTCOMES = ['500', '503', 'networkError', 'networkError', ...Array(16).fill(null)];

async function canLoadForecast(outcomeIndexes) {
  const runtime = await createHeadlessRuntime({placeIds: []});
  const {providers} = runtime.services;
  runtime.services.httpClient = createHttpClient({
    adapter: config => {
      const fault = OUTCOMES[outcomeIndexes.pop()];
      ENDPOINTS.forEach(endpoint => providers.setFault(endpoint, fault));
      return providers.adapter(config);
    },
  });
  await updatePosition(runtime);
  await completeRefresh(runtime, 'current', {sources: ['forecast']});
  runtime.queryClient.clear();
  return runtime.storage.snapshots.read('current', 'forecast') !== undefined;
}

test('with 20% of requests failing, at least 97% of 500 first loads get a forecast', async () => {
  const outcomeIndexes = fc.array(fc.nat(OUTCOMES.length - 1), {minLength: MAX_REQUESTS_PER_LOAD});
  let successCount = 0;

  for (const indexes of fc.sample(outcomeIndexes, {seed: 1, numRuns: LOAD_COUNT, unbiased: true})) {
    successCount += Number(await canLoadForecast(indexes));
  }

  expect(successCount / LOAD_COUNT).toBeGreaterThanOrEqual(0.97);
});
