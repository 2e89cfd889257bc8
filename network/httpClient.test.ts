import {createStubClient, settleWithFakeTimers} from 'tests/support/stubClient';

const RESOURCE_URL = 'https://provider.test/resource';

/** Sends one request, answers attempt N with `replies[N]`, and repeats the last reply. */
async function sendRequest(replies, config = {}) {
  const {client, requests} = createStubClient(async (_url, index) => {
    const reply = replies[index] ?? replies.at(-1);
    if (reply.latencyMs) {
      await new Promise(resolve => setTimeout(resolve, reply.latencyMs));
    }
    return reply;
  });
  const result = await settleWithFakeTimers(client.request({url: RESOURCE_URL, ...config}));
  return {...result, requests, requestTimesMs: requests.map(request => request.time - requests[0].time)};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request carries no cookies', async () => {
  const {requests} = await sendRequest([{}]);
  expect(requests[0].config.withCredentials).toBe(false);
});

test('a request carries the given headers', async () => {
  const {client, requests} = createStubClient(() => ({}), {'User-Agent': 'Fairvane/1.0'});
  await client.get(RESOURCE_URL);
  expect(requests[0].config.headers.get('User-Agent')).toBe('Fairvane/1.0');
});

test('a request succeeds after one server error', async () => {
  const {value} = await sendRequest([{status: 500}, {body: {tempF: 72}}]);
  expect(value.data).toEqual({tempF: 72});
});

test.each([{status: 500}, {status: 502}, {status: 503}, {status: 504}, {errorCode: 'ERR_NETWORK'}])(
  '%j is retried twice, after 250 ms and 500 ms',
  async reply => {
    const {requestTimesMs} = await sendRequest([reply]);
    expect(requestTimesMs).toEqual([0, 250, 750]);
  },
);

test('a persistent server error rejects with its status', async () => {
  const {reason} = await sendRequest([{status: 503}]);
  expect(reason.response.status).toBe(503);
});

test.each([{status: 400}, {status: 404}, {status: 501}, {errorCode: 'ETIMEDOUT'}, {errorCode: 'ECONNABORTED'}])(
  '%j is not retried',
  async reply => {
    const {requests} = await sendRequest([reply]);
    expect(requests).toHaveLength(1);
  },
);

test('a network error after 10 s, which is how Android reports a timeout, is not retried', async () => {
  const {requests} = await sendRequest([{errorCode: 'ERR_NETWORK', latencyMs: 10_000}]);
  expect(requests).toHaveLength(1);
});

test.each([403, 429])('status %d is retried once, after 5 s', async status => {
  const {requestTimesMs} = await sendRequest([{status, body: '<html>Access Denied</html>'}]);
  expect(requestTimesMs).toEqual([0, 5000]);
});

test('a rate limit that follows a server error is still retried', async () => {
  const {requestTimesMs} = await sendRequest([{status: 500}, {status: 403}]);
  expect(requestTimesMs).toEqual([0, 250, 5250]);
});

test('each request has its own rate limit retry', async () => {
  const {client, requests} = createStubClient(() => ({status: 429}));
  await settleWithFakeTimers(client.get(RESOURCE_URL));
  await settleWithFakeTimers(client.get(RESOURCE_URL));
  expect(requests).toHaveLength(4);
});

test('each attempt has the full 10 s timeout', async () => {
  const {requests} = await sendRequest([{errorCode: 'ERR_NETWORK', latencyMs: 9000}]);
  expect(requests.map(request => request.config.timeout)).toEqual([10_000, 10_000, 10_000]);
});

test('a PUT is retried with the same body', async () => {
  const {requests} = await sendRequest([{status: 503}, {status: 204}], {method: 'put', data: {zone: 'COZ040'}});
  expect(requests.map(request => request.config.data)).toEqual(['{"zone":"COZ040"}', '{"zone":"COZ040"}']);
});

test.each([
  ['in flight', 200],
  ['during the retry delay', 0],
])('a request that is aborted %s is not retried', async (_description, latencyMs) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 100);
  const {requests, reason} = await sendRequest([{status: 500, latencyMs}], {signal: controller.signal});
  expect([requests.length, reason.code]).toEqual([1, 'ERR_CANCELED']);
});
