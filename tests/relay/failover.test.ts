/** The tests run concurrently, because they spend most of their time waiting for the relay's timeouts. */
import {waitUntil} from 'dev/relay/waitUntil';
import {blockFanOutAt} from 'tests/support/relay/databaseFaults';
import {createTornadoWarning} from 'tests/support/relay/features';
import {createDeferred, isolateTest, UNAVAILABLE_RESPONSE} from 'tests/support/relay/harness';

// Up to eight processes start at once.
jest.setTimeout(120_000);

async function startLeader(harness) {
  const relay = await harness.startRelay();
  await harness.waitForLogText('This instance is the leader.');
  return relay;
}

/** Resolves when the push server has accepted a warning. Its response waits for the returned `resolve`. */
async function holdPushResponse(harness) {
  const response = createDeferred();
  await harness.insertDevices('ios:a', 1);
  harness.setPushBehavior({onPush: jest.fn().mockReturnValueOnce(response.promise)});
  harness.setAlerts(createTornadoWarning());
  await waitUntil(() => harness.pushes.length === 1);
  return response;
}

test.concurrent(
  'two instances that start together make one request per interval and send each push once',
  isolateTest(async harness => {
    const settings = {POLL_INTERVAL_SECONDS: '600'};
    harness.setAlerts(createTornadoWarning());
    const relays = await Promise.all([harness.startRelay(settings), harness.startRelay(settings)]);

    for (const [index, relay] of relays.entries()) {
      harness.relay = relay;
      await harness.subscribeDevice(`ios:a${index + 1}`);
    }
    await waitUntil(async () => harness.pushes.length >= 2 && (await harness.getQueueDepth()) === 0);

    expect(harness.listPushes()).toEqual(['ios:a1 tornado', 'ios:a2 tornado']);
    expect(harness.environment.feed.requests).toHaveLength(1);
  }),
);

test.concurrent(
  'a restarted relay keeps the poll schedule and the alerts of the last poll',
  isolateTest(async harness => {
    const settings = {POLL_INTERVAL_SECONDS: '600'};
    harness.setAlerts(createTornadoWarning());
    await harness.startRelay(settings);
    await waitUntil(async () => (await harness.getHealth()).status === 200);
    await harness.relay.stop('SIGTERM');

    await harness.startRelay(settings);
    await harness.subscribeDevice('ios:a1');
    await waitUntil(() => harness.pushes.length > 0);

    expect(harness.environment.feed.requests).toHaveLength(1);
  }),
);

test.concurrent(
  'a standby resends the job of a killed leader with the same collapse id',
  isolateTest(async harness => {
    const leader = await startLeader(harness);
    await harness.startRelay();
    await holdPushResponse(harness);

    await leader.stop('SIGKILL');
    await harness.waitUntilIdle();

    expect(harness.listPushes()).toEqual(['ios:a1 tornado', 'ios:a1 tornado']);
    expect(harness.pushes[1].collapse_id).toBe(harness.pushes[0].collapse_id);
  }),
);

test.concurrent(
  'a standby replaces a leader that is frozen',
  isolateTest(async harness => {
    const leader = await startLeader(harness);
    await harness.insertDevices('ios:a', 1);

    leader.child.kill('SIGSTOP');
    await harness.startRelay();
    await harness.deliverAlerts(createTornadoWarning());

    expect(harness.listPushes()).toEqual(['ios:a1 tornado']);
  }),
);

test.concurrent(
  'a fan-out that a crash interrupts between chunks is completed, even while NWS is down',
  isolateTest(async harness => {
    await harness.startRelay();
    await harness.insertDevices('ios:a', 4500);
    const block = await blockFanOutAt(harness.environment.database, 'ios:a4001');
    harness.setAlerts(createTornadoWarning());
    await block.waitUntilBlocked();
    await waitUntil(async () => harness.pushes.length === 4000 && (await harness.getQueueDepth()) === 0);

    await harness.relay.stop('SIGKILL');
    await block.unblock();
    harness.environment.feed.setResponse(UNAVAILABLE_RESPONSE);
    await harness.startRelay();
    await harness.waitUntilIdle();

    expect([harness.pushes.length, new Set(harness.listPushes()).size]).toEqual([4500, 4500]);
  }),
);

test.concurrent(
  'SIGTERM completes the push in progress and exits with code 0',
  isolateTest(async harness => {
    const relay = await harness.startRelay();
    const response = await holdPushResponse(harness);

    const exitCode = relay.stop('SIGTERM');
    await harness.waitForLogText('Stopping on SIGTERM.');
    response.resolve();

    expect(await exitCode).toBe(0);
    expect(await harness.getQueueDepth()).toBe(0);
  }),
);

test.concurrent(
  'SIGTERM leaves an unanswered push in the queue',
  isolateTest(async harness => {
    const relay = await harness.startRelay();
    await holdPushResponse(harness);

    expect(await relay.stop('SIGTERM')).toBe(0);
    expect(await harness.getQueueDepth()).toBe(1);
  }),
);
