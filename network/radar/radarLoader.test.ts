import {DENVER_COORDINATES} from 'tests/support/models';
import {createPng} from 'tests/support/radar';
import {loadLoop, runRoundTrips, startLoader} from 'tests/support/radarLoader';
import {listRequestParameters} from 'tests/support/requestLog';
import {MINUTE_MS} from 'utils/time';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test('the newest frame arrives alone after two round trips', async () => {
  const {getClockTimes, getStatus} = startLoader();

  await runRoundTrips(2);

  expect(getClockTimes()).toEqual(['18:38']);
  expect(getStatus()).toBe('ready');
});

test('older frames load three at a time', async () => {
  const {getFrames} = startLoader();

  await runRoundTrips(3);

  expect(getFrames()).toHaveLength(4);
});

test('the loop spans the last hour, oldest first', async () => {
  const clockTimes = (await loadLoop()).getClockTimes();

  expect([clockTimes.length, clockTimes[0], clockTimes.at(-1)]).toEqual([12, '17:44', '18:38']);
});

test('nothing is requested for 10 min', async () => {
  const {device} = await loadLoop();

  device.clock.advanceTime(10 * MINUTE_MS - 1);
  await runRoundTrips();

  expect(device.providers.requests).toEqual([]);
});

test('after 10 min only the missing frames are requested', async () => {
  const {device, getClockTimes} = await loadLoop();

  device.clock.advanceTime(10 * MINUTE_MS);
  await runRoundTrips();

  expect(getClockTimes().at(-1)).toBe('18:48');
  expect(listRequestParameters(device, 'radarImage')).toHaveLength(3);
});

test('a small pan requests nothing', async () => {
  const {device, moveMap} = await loadLoop();

  moveMap({center: {lat: 36.3, lon: -95.8}});
  await runRoundTrips();

  expect(device.providers.requests).toEqual([]);
});

test('after a zoom the old frames stay until the first new one arrives', async () => {
  const {getFrames, moveMap} = await loadLoop();
  const oldFrames = getFrames();

  moveMap({zoom: 6});
  await runRoundTrips(0.9);
  expect(getFrames()).toBe(oldFrames);

  await runRoundTrips(0.1);
  expect(getFrames().map(({area}) => area.zoom)).toEqual([6]);
});

test('frames that are out of view are discarded at once', async () => {
  const {getFrames, moveMap} = await loadLoop();

  moveMap({center: DENVER_COORDINATES});

  expect(getFrames()).toEqual([]);
});

test('a superseded request is cancelled', async () => {
  const {device, moveMap} = await loadLoop();
  const get = jest.spyOn(device.httpClient, 'get');
  moveMap({zoom: 6});
  await runRoundTrips(0.5);

  moveMap({zoom: 5});
  await runRoundTrips(0.1);

  expect(get.mock.calls.map(([, {signal}]) => signal.aborted)).toEqual([true, false]);
});

test('a pan to another region requests the times of that region', async () => {
  const {device, moveMap} = await loadLoop();

  moveMap({center: {lat: 21.31, lon: -157.86}});
  await runRoundTrips(0.5);

  expect(device.providers.requests).toMatchObject([{endpoint: 'radarTimes', url: expect.stringContaining('/hawaii/')}]);
});

test('outside every region nothing is requested', async () => {
  const {device, getStatus, moveMap} = await loadLoop();

  moveMap({center: {lat: 35, lon: -30}});
  await runRoundTrips();

  expect(getStatus()).toBe('outsideCoverage');
  expect(device.providers.requests).toEqual([]);
});

test('a stopped loader neither finishes its loop nor refreshes', async () => {
  const {device, getFrames, stop} = startLoader();
  await runRoundTrips(2.5);

  stop();
  device.providers.requests.length = 0;
  device.clock.advanceTime(30 * MINUTE_MS);
  await runRoundTrips();

  expect(device.providers.requests).toEqual([]);
  expect(getFrames()).toHaveLength(1);
});

test('a start after an hour discards the old frames before any response', async () => {
  const {device, getFrames, loader, stop} = await loadLoop();
  stop();
  device.clock.advanceTime(60 * MINUTE_MS);

  loader.start();

  expect(getFrames()).toEqual([]);
});

test('only the files of the current frames exist', async () => {
  const {device, getFrames, moveMap} = await loadLoop();

  moveMap({zoom: 6});
  await runRoundTrips();

  expect(new Set(device.imageFiles.fileSizes.keys())).toEqual(new Set(getFrames().map(({uri}) => uri)));
});

test('the files of an earlier process are deleted', () => {
  const {device} = startLoader(({imageFiles}) => imageFiles.writeImage(createPng()));

  expect(device.imageFiles.fileSizes.size).toBe(0);
});
