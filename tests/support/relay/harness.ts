import {startFakeEnvironment} from 'dev/relay/fakeEnvironment';
import {waitUntil, waitUntilFeedIsApplied, waitUntilRelayIsIdle} from 'dev/relay/waitUntil';
import {getQueueDepth} from 'relay/delivery/queue';
import {TULSA_ZONES} from 'tests/support/alerts';
import {startDatabaseProxy} from 'tests/support/relay/databaseFaults';
import {createDistantAdvisory} from 'tests/support/relay/features';
import {parsePushData} from 'weather/alerts/notification/pushData';
import {getLocationZoneKeys} from 'weather/alerts/warnedArea';

const TEST_SETTINGS = {APP_ID: 'app.fairvane', POLL_INTERVAL_SECONDS: '0.02', RATE_LIMIT_PER_MINUTE: '100000'};

export const UNAVAILABLE_RESPONSE = {status: 503, body: '{}'};

const INSERT_DEVICES_QUERY = `
  with devices as (
    insert into subscriptions (token, zones) select $1::text || generate_series(1, $2), $3 returning id
  )
  insert into subscription_zones (subscription_id, zone_key) select id, unnest($4::text[]) from devices`;

/** Returns `content.data` as expo-notifications reports it: the payload's `body` on iOS, FCM's data map on Android. */
export function getReceivedData({platform, data}) {
  return platform === 'ios' ? data.body : data;
}

/** Returns one push for each token. */
function splitIntoPushes({tokens, ...notification}) {
  const {alertId} = parsePushData(getReceivedData(notification));
  return tokens.map(token => ({...notification, token: `${notification.platform}:${token}`, alertId}));
}

function createHarness() {
  const harness = {
    /** The instance that started last. */
    relay: null,
    /** What APNs and FCM have accepted, in order. */
    pushes: [],

    async startRelay(settings = {}) {
      harness.relay = await harness.environment.startRelay({...TEST_SETTINGS, ...settings});
      return harness.relay;
    },

    async query(text, values) {
      return (await harness.environment.database.client.query(text, values)).rows;
    },

    putSubscription(body, headers = {}) {
      return fetch(`${harness.relay.url}/v1/subscription`, {
        method: 'PUT',
        headers: {'Content-Type': 'application/json', ...headers},
        body: typeof body === 'string' ? body : JSON.stringify(body),
      });
    },

    /** Resolves when the relay has checked the subscription against the alerts that it knows. */
    async subscribeDevice(token, zones = [TULSA_ZONES]) {
      expect((await harness.putSubscription({token, zones})).status).toBe(204);
      await waitUntil(async () => (await harness.query('table subscription_changes')).length === 0);
    },

    /** Stores the tokens `${tokenPrefix}1` to `${tokenPrefix}${deviceCount}` with no request. */
    insertDevices(tokenPrefix, deviceCount, zones = TULSA_ZONES) {
      const values = [tokenPrefix, deviceCount, JSON.stringify([zones]), getLocationZoneKeys(zones)];
      return harness.query(INSERT_DEVICES_QUERY, values);
    },

    async getStoredTokens() {
      return (await harness.query('select token from subscriptions order by token')).map(({token}) => token);
    },

    /** Replaces the push server's behavior. Accepted pushes are always recorded. */
    setPushBehavior({onPush, interceptRequest, getTokenError, disabledPlatform, bearerToken} = {}) {
      Object.assign(harness.environment.pushBehavior, {interceptRequest, getTokenError, disabledPlatform, bearerToken});
      harness.environment.pushBehavior.onPush = notification => {
        harness.pushes.push(...splitIntoPushes(notification));
        return onPush?.(notification);
      };
    },

    setAlerts: (...features) => harness.environment.feed.setFeatures([...features, createDistantAdvisory()]),
    waitUntilFeedIsApplied: () => waitUntilFeedIsApplied(harness.environment.feed),
    waitUntilIdle: () => waitUntilRelayIsIdle(harness.environment.feed, harness.environment.database.client),

    /** Resolves when the relay has sent every push for `features`. */
    async deliverAlerts(...features) {
      harness.setAlerts(...features);
      await harness.waitUntilIdle();
    },

    /** Makes the push server answer 503, and resolves when a push for `features` has failed. */
    async failDelivery(...features) {
      const interceptRequest = jest.fn(() => UNAVAILABLE_RESPONSE);
      harness.setPushBehavior({interceptRequest});
      harness.setAlerts(...features);
      await waitUntil(() => interceptRequest.mock.calls.length > 0);
    },

    /** Returns `ios:a1 tornado` for each push, sorted. */
    listPushes: () => harness.pushes.map(({token, alertId}) => `${token} ${alertId}`).sort(),

    getQueueDepth: () => getQueueDepth(harness.environment.database.client),
    waitForLogText: text => waitUntil(() => harness.relay.getLog().includes(text)),

    async getHealth() {
      const response = await fetch(`${harness.relay.url}/health`);
      return {status: response.status, ...(await response.json())};
    },
  };
  return harness;
}

function resetPushServer(harness) {
  harness.pushes = [];
  harness.setPushBehavior();
}

async function startEnvironment(harness) {
  harness.environment = await startFakeEnvironment();
  resetPushServer(harness);
}

/** Returns a test function that passes `runTest` a harness with its own database and fakes, and no instance. */
export function isolateTest(runTest) {
  return async () => {
    const harness = createHarness();
    await startEnvironment(harness);
    await runTest(harness).finally(harness.environment.close);
  };
}

/**
 * Starts one instance for all tests of a file, connected to its database through `harness.databaseProxy`.
 * Each test begins with no subscription, alert or job.
 */
export function setUpSharedRelay(settings = {}) {
  const harness = createHarness();
  beforeAll(async () => {
    await startEnvironment(harness);
    harness.databaseProxy = await startDatabaseProxy(harness.environment.database);
    await harness.startRelay({DATABASE_URL: harness.databaseProxy.url, ...settings});
  });
  afterEach(async () => {
    if (harness.relay) {
      harness.databaseProxy.endOutage();
      await harness.query('delete from subscriptions; delete from notification_records');
      await harness.deliverAlerts();
      resetPushServer(harness);
    }
  });
  afterAll(() => harness.environment?.close());
  return harness;
}

/** `promise` is pending until `resolve` is called. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => (deferred.resolve = resolve));
  return deferred;
}
