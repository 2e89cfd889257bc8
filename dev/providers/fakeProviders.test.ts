import {createProviderClient} from 'tests/support/providerClient';

const POINT_PATH = '/points/36.15,-95.99';
const OBSERVATION_PATH = '/stations/KTUL/observations/latest';

describe('requests', () => {
  test('the adapter returns JSON as text', async () => {
    const {client} = createProviderClient();
    const {data, headers} = await client.get(POINT_PATH, {transformResponse: body => body});
    expect([typeof data, headers['content-type']]).toEqual(['string', 'application/geo+json']);
  });

  test.each([
    ['an unknown parameter', '/alerts/active?limit=5', 400],
    ['a point with 5 decimals', '/points/36.15001,-95.99', 400],
    ['a point combined with a zone', '/alerts/active?point=36.15,-95.99&zone=OKC143', 400],
    ['an unknown path', '/glossary', 404],
  ])('%s gives a problem document', async (_, path, status) => {
    await expect(createProviderClient().client.get(path)).rejects.toMatchObject({
      code: 'ERR_BAD_REQUEST',
      response: {status, data: {status}, headers: {'content-type': 'application/problem+json'}},
    });
  });

  test('validateStatus can accept an error status', async () => {
    const response = await createProviderClient().client.get('/glossary', {validateStatus: () => true});
    expect(response.status).toBe(404);
  });

  test('an unknown host gives an error that names it', async () => {
    await expect(createProviderClient().client.get('https://unknown.example/path')).rejects.toThrow(
      'No fake provider has the origin https://unknown.example',
    );
  });

  test('an offline device gets ERR_NETWORK', async () => {
    const {client, device} = createProviderClient();
    device.isOnline = false;
    await expect(client.get(POINT_PATH)).rejects.toMatchObject({code: 'ERR_NETWORK'});
  });

  test('the log has the endpoint, the full URL and the headers', async () => {
    const {client, providers} = createProviderClient();
    await client.get('/alerts/active', {params: {zone: 'OKC143'}, headers: {'Cache-Control': 'no-store'}});
    expect(providers.requests).toEqual([
      {
        endpoint: 'zoneAlerts',
        url: 'https://api.weather.gov/alerts/active?zone=OKC143',
        method: 'GET',
        headers: expect.objectContaining({'Cache-Control': 'no-store'}),
        body: null,
        startTime: expect.any(Number),
      },
    ]);
  });

  test('the log keeps the latest 1,000 requests', async () => {
    const {client, providers} = createProviderClient();
    await client.get(POINT_PATH);
    await Promise.all(Array.from({length: 1000}, () => client.get(OBSERVATION_PATH)));
    expect([providers.requests.length, providers.requests[0].endpoint]).toEqual([1000, 'observation']);
  });
});

describe('latency', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Returns the status or the error code that `request` has after `elapsedMs`. */
  async function getOutcomeAfter(request, elapsedMs) {
    let outcome = 'pending';
    request.then(
      response => (outcome = response.status),
      error => (outcome = error.code),
    );
    await jest.advanceTimersByTimeAsync(elapsedMs);
    return outcome;
  }

  test.each([
    [500, 499, 'pending'],
    [500, 500, 200],
    [30_000, 10_000, 'ECONNABORTED'],
    [Infinity, 60_000, 'pending'],
  ])('with a latency of %d ms, the outcome after %d ms is %s', async (latencyMs, elapsedMs, expected) => {
    const {client, providers} = createProviderClient();
    providers.setLatency(latencyMs);
    expect(await getOutcomeAfter(client.get(POINT_PATH), elapsedMs)).toBe(expected);
  });

  test('the latency of one endpoint does not delay another', async () => {
    const {client, providers} = createProviderClient();
    providers.setLatency(Infinity, 'observation');
    expect(await getOutcomeAfter(client.get(POINT_PATH), 0)).toBe(200);
  });

  test('an abort cancels a pending request', async () => {
    const {client, providers} = createProviderClient();
    const controller = new AbortController();
    providers.setLatency(Infinity);
    setTimeout(() => controller.abort(), 100);
    expect(await getOutcomeAfter(client.get(POINT_PATH, {signal: controller.signal}), 100)).toBe('ERR_CANCELED');
  });
});

describe('faults', () => {
  function requestWithFault(fault, config = {}) {
    const {client, providers} = createProviderClient();
    providers.setFault('observation', fault);
    return client.get(OBSERVATION_PATH, config);
  }

  test.each([
    ['500', {response: {status: 500, data: {type: 'https://api.weather.gov/problems/UnexpectedProblem'}}}],
    ['503', {response: {status: 503}}],
    ['404', {response: {status: 404}}],
    ['429', {response: {status: 429}}],
    ['403Html', {response: {status: 403, data: expect.stringMatching(/^<html>/)}}],
    ['timeout', {code: 'ECONNABORTED', message: 'timeout of 10000ms exceeded'}],
    ['networkError', {code: 'ERR_NETWORK'}],
  ])('%s rejects the request', async (fault, expected) => {
    await expect(requestWithFault(fault)).rejects.toMatchObject(expected);
  });

  test.each([
    ['emptyBody', ''],
    ['truncatedJson', expect.stringMatching(/^\{"type":"Feature"/)],
    ['nulls', {properties: {stationId: 'KTUL', temperature: {unitCode: 'wmoUnit:degC', value: null}}}],
  ])('%s alters the body of a 200', async (fault, data) => {
    expect(await requestWithFault(fault)).toMatchObject({status: 200, data});
  });

  test('clarifyTimeoutError selects ETIMEDOUT', async () => {
    const request = requestWithFault('timeout', {transitional: {clarifyTimeoutError: true}});
    await expect(request).rejects.toMatchObject({code: 'ETIMEDOUT'});
  });

  test('a fault ends after its count', async () => {
    const {client, providers} = createProviderClient();
    providers.setFault('points', '500', 2);
    const responses = await Promise.all([1, 2, 3].map(() => client.get(POINT_PATH, {validateStatus: null})));
    expect(responses.map(({status}) => status)).toEqual([500, 500, 200]);
  });

  test('null removes a fault', async () => {
    const {client, providers} = createProviderClient();
    providers.setFault('points', '500');
    providers.setFault('points', null);
    expect((await client.get(POINT_PATH)).status).toBe(200);
  });
});
