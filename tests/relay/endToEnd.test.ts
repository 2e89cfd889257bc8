/** From the app's production gateway through the relay and the push server to the app's parser. */
import {createHttpClient} from 'network/httpClient';
import {createRelayGateway} from 'services/relayGateway';
import {TULSA_ZONES} from 'tests/support/alerts';
import {createTornadoWarning} from 'tests/support/relay/features';
import {getReceivedData, setUpSharedRelay} from 'tests/support/relay/harness';
import {parsePushData} from 'weather/alerts/notification/pushData';

const harness = setUpSharedRelay();

const TOKENS = {ios: `ios:${'0a1b2c3d'.repeat(8)}`, android: `android:dK3x_9-Qw:APA91b${'Zy_7-xW'.repeat(20)}`};

function createGateway(token) {
  const pushSource = {
    getToken: async () => token,
    onPush: handler => harness.setPushBehavior({onPush: notification => handler(getReceivedData(notification))}),
  };
  return createRelayGateway({httpClient: createHttpClient(), relayUrl: harness.relay.url, pushSource});
}

test.each(['ios', 'android'])('a warning reaches the alert handler of the %s app', async platform => {
  const gateway = createGateway(TOKENS[platform]);
  const records = [];
  gateway.onAlert(async data => records.push(parsePushData(data)));
  await gateway.syncMonitored(await gateway.register(), [TULSA_ZONES]);

  await harness.deliverAlerts(createTornadoWarning({ends: '2099-05-19T14:15:00-05:00'}));

  expect(harness.pushes).toMatchObject([
    {token: TOKENS[platform], title: 'Tornado Warning', message: 'Tulsa, OK\nUntil 2:15 PM CDT May 19'},
  ]);
  expect(records).toMatchObject([{alertId: 'tornado', eventKey: 'KTSA.TO.W.0042', zoneKeys: ['county:OKC143']}]);
});

test('the gateway accepts the health report of a working relay', async () => {
  await harness.waitUntilFeedIsApplied();

  await expect(createGateway(TOKENS.ios).checkHealth()).resolves.toBeUndefined();
});
