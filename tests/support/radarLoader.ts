import {createFakeClock} from 'dev/device/fakeClock';
import {createFakeImageFileStore} from 'dev/radar/fakeImageFileStore';
import {createRadarLoader} from 'network/radar/radarLoader';
import {createProviderClient} from 'tests/support/providerClient';
import {createViewport} from 'tests/support/radar';

const ROUND_TRIP_MS = 100;

/** Requires Jest's fake timers. The default is enough for a whole loop. */
export function runRoundTrips(count = 10) {
  return jest.advanceTimersByTimeAsync(count * ROUND_TRIP_MS);
}

/** Starts a loader over Tulsa at 18:41 UTC. The viewport is small, so that the fake server draws it quickly. */
export function startLoader(setUpDevice = () => {}) {
  const {device: server, providers, client} = createProviderClient('extremeCold');
  const startTime = server.now;
  const clock = createFakeClock(() => startTime);
  clock.subscribe(() => (server.now = clock.getTime()));
  providers.setLatency(ROUND_TRIP_MS);
  const device = {providers, clock, httpClient: client, imageFiles: createFakeImageFileStore()};
  setUpDevice(device);

  const loader = createRadarLoader(device);
  const moveMap = camera => loader.setViewport(createViewport({width: 80, height: 80, ...camera}));
  moveMap();
  return {
    device,
    loader,
    moveMap,
    stop: loader.start(),
    getStatus: loader.status.getState,
    getFrames: loader.frames.getState,
    /** Returns `HH:mm` in UTC. */
    getClockTimes: () => loader.frames.getState().map(({time}) => new Date(time).toISOString().slice(11, 16)),
  };
}

/** Also loads the loop and clears the request log. */
export async function loadLoop() {
  const radar = startLoader();
  await runRoundTrips();
  radar.device.providers.requests.length = 0;
  return radar;
}
