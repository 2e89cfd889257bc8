import {act, render, screen} from '@testing-library/react-native';

import {App} from 'App';
import {createFakeDevice} from 'dev/device/fakeDevice';
import {FAKE_VIEWS} from 'dev/device/fakeViews';
import {SCENARIOS} from 'dev/scenarios/scenarios';
import {loadRuntime} from 'runtime';

let runtime;

/** Returns a fake device in the state of a scenario. Its clock moves only through `advanceClock`. */
export async function createDevice(scenarioName = 'fair') {
  const device = createFakeDevice(() => 0);
  await SCENARIOS[scenarioName].setUp(device);
  return device;
}

/** Runs the timers of `durationMs` (latency, retries, animations) without moving the device's clock. */
export async function advanceTimers(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets requests without latency, and the renders and further requests that follow from them, finish. */
export async function flushUpdates() {
  for (let round = 0; round < 3; round++) {
    await advanceTimers(1);
  }
}

/** Applies `change` to the device while the app is running. */
export async function changeDevice(change) {
  await act(async () => change());
  await flushUpdates();
}

export function advanceClock(device, durationMs) {
  return changeDevice(() => device.clock.advanceTime(durationMs));
}

/** Sends the app to the background, applies `change` and returns to the foreground. */
export async function resumeApp(device, change = () => {}) {
  await changeDevice(() => device.setForeground(false));
  await changeDevice(change);
  await changeDevice(() => device.setForeground(true));
}

/** Starts the app as a new process would, with only the device's storage. Returns its runtime. */
export async function renderApp(device, nativeViews = {}) {
  const services = {...device};
  runtime = await loadRuntime(services);
  await render(<App services={services} nativeViews={{...FAKE_VIEWS, ...nativeViews}} />);
  await flushUpdates();
  return runtime;
}

export async function renderScenario(scenarioName = 'fair') {
  const device = await createDevice(scenarioName);
  await renderApp(device, SCENARIOS[scenarioName].nativeViews);
  return device;
}

/** Ends the app's process. `renderApp` starts it again. */
export async function closeApp() {
  await screen.unmount();
  await runtime.storage.flush();
  runtime.queryClient.clear();
}
