import {setUpSharedRelay} from 'tests/support/relay/harness';

/** Sends one request for each `X-Forwarded-For` value and returns the statuses. */
async function sendRequests(harness, forwardedForValues) {
  const statuses = [];
  for (const value of forwardedForValues) {
    const response = await harness.putSubscription({token: 'ios:a1', zones: []}, {'X-Forwarded-For': value});
    statuses.push(response.status);
  }
  return statuses;
}

describe('without a trusted proxy', () => {
  const harness = setUpSharedRelay({RATE_LIMIT_PER_MINUTE: '2', TRUSTED_PROXIES: '192.0.2.200'});

  test('X-Forwarded-For does not evade the limit', async () => {
    expect(await sendRequests(harness, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([204, 204, 429]);
  });

  test('/health is not limited', async () => {
    await harness.waitUntilFeedIsApplied();

    const reports = await Promise.all([harness.getHealth(), harness.getHealth(), harness.getHealth()]);

    expect(reports.map(({status}) => status)).toEqual([200, 200, 200]);
  });
});

describe('behind a trusted proxy', () => {
  const harness = setUpSharedRelay({RATE_LIMIT_PER_MINUTE: '2'});

  test('each client address has its own limit', async () => {
    const addresses = ['192.0.2.1', '192.0.2.1', '192.0.2.1', '192.0.2.2'];

    expect(await sendRequests(harness, addresses)).toEqual([204, 204, 429, 204]);
  });

  test('an address that the client adds before its own does not evade the limit', async () => {
    const values = ['198.51.100.1, 192.0.2.9', '198.51.100.2, 192.0.2.9', '127.0.0.1, 192.0.2.9'];

    expect(await sendRequests(harness, values)).toEqual([204, 204, 429]);
  });

  test('the addresses of one IPv6 /64 share a limit', async () => {
    expect(await sendRequests(harness, ['2001:db8::1', '2001:db8::2', '2001:db8::3'])).toEqual([204, 204, 429]);
  });
});
