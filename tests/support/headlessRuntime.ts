import {createFakeDevice} from 'dev/device/fakeDevice';
import {setUpReturningUser} from 'dev/scenarios/setUp';
import {refreshWeather} from 'network/queries/refresh';
import {loadRuntime} from 'runtime';
import {RETRY_DURATION_MS} from 'tests/support/faults';

/** Returns the runtime of a returning user, without a React tree. `runtime.services` is the fake device. */
export async function createHeadlessRuntime(deviceState = {}) {
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask']});
  const device = createFakeDevice(() => 0);
  await setUpReturningUser(device, {placeIds: ['denver'], ...deviceState});
  return loadRuntime(device);
}

/** Refreshes a location and runs the timers of its retries. */
export async function completeRefresh(runtime, locationId, options) {
  const result = refreshWeather(runtime, locationId, options);
  await jest.advanceTimersByTimeAsync(RETRY_DURATION_MS);
  return result;
}
