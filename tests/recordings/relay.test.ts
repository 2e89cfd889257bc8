import {readRecording} from 'tests/recordings/readRecording';
import {setUpSharedRelay} from 'tests/support/relay/harness';

// At the tests' usual interval, parsing this response would take all of the relay's time.
const harness = setUpSharedRelay({POLL_INTERVAL_SECONDS: '1'});

test('the relay delivers the Medina County civil emergency of a national response once', async () => {
  await harness.subscribeDevice('ios:a1', [{forecastZone: 'TXZ204', county: 'TXC325', fireZone: 'TXZ204'}]);
  const body = readRecording('nws/alerts/active-nationwide-2026-07-15.json', Date.now());

  harness.environment.feed.setResponse({status: 200, body: JSON.stringify(body)});
  await harness.waitUntilIdle();

  expect(harness.pushes.filter(({title}) => title === 'Civil Emergency Message')).toHaveLength(1);
});
