import {FAILURES, RETRY_DURATION_MS} from 'tests/support/faults';
import {loadLoop, runRoundTrips, startLoader} from 'tests/support/radarLoader';
import {listRequestParameters} from 'tests/support/requestLog';
import {MINUTE_MS} from 'utils/time';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

describe.each(['radarTimes', 'radarImage'])('a fault of %s', endpoint => {
  test.each([...FAILURES, 'nulls'])('%s fails the radar', async fault => {
    const {getStatus} = startLoader(({providers}) => providers.setFault(endpoint, fault));

    await jest.advanceTimersByTimeAsync(RETRY_DURATION_MS);

    expect(getStatus()).toBe('failed');
  });
});

test('after the two newest images fail, no other is requested', async () => {
  const {device} = startLoader(({providers}) => providers.setFault('radarImage', 'timeout'));

  await runRoundTrips();

  expect(listRequestParameters(device, 'radarImage')).toHaveLength(2);
});

test.each([
  ['the newest', 0.5],
  ['an older', 2.5],
])('a failure of only %s frame skips it', async (_, elapsedRoundTrips) => {
  const {device, getFrames, getStatus} = startLoader();
  await runRoundTrips(elapsedRoundTrips);

  device.providers.setFault('radarImage', 'emptyBody', 1);
  await runRoundTrips();

  expect(getStatus()).toBe('ready');
  expect(getFrames()).toHaveLength(11);
});

test('a full disk fails the radar', async () => {
  const {getStatus} = startLoader(({imageFiles}) => {
    imageFiles.writeImage = () => {
      throw new Error('ENOSPC');
    };
  });

  await runRoundTrips();

  expect(getStatus()).toBe('failed');
});

test('a failure is retried after a minute', async () => {
  const {device, getStatus} = startLoader(({providers}) => providers.setFault('radarTimes', '503', 1));
  await runRoundTrips();

  device.clock.advanceTime(MINUTE_MS);
  await runRoundTrips();

  expect(getStatus()).toBe('ready');
});

test('a failed refresh keeps the frames of the last hour only', async () => {
  const {device, getClockTimes, getStatus} = await loadLoop();
  device.providers.setFault('radarTimes', '503');

  device.clock.advanceTime(56 * MINUTE_MS);
  await runRoundTrips();

  expect(getStatus()).toBe('failed');
  expect(getClockTimes()).toEqual(['18:38']);
});

test('files that the system has deleted are downloaded again', async () => {
  const {device, loader, stop} = await loadLoop();
  stop();
  device.imageFiles.deleteAllImages();

  loader.start();
  await runRoundTrips();

  expect(device.imageFiles.fileSizes.size).toBe(12);
});
