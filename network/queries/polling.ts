import {updatePosition} from 'network/queries/position';
import {pollWeather} from 'network/queries/refresh';
import type {Runtime} from 'runtime';
import type {Unsubscribe} from 'services/deviceServices';
import {isFresh, MINUTE_MS} from 'utils/time';

export const POLL_INTERVAL_MS = MINUTE_MS;
/** A weather source whose refresh failed is requested again on every fifth poll. */
const POLLS_PER_RETRY = 5;

/** Polls the weather of a location, and the position, on which other screens' alerts for the current location depend. */
export function startPolling(runtime: Runtime, locationId: string): Unsubscribe {
  const {clock} = runtime.services;
  let lastPollTime = clock.getTime();
  let pollCount = 0;
  return clock.subscribe(() => {
    if (isFresh(lastPollTime, clock.getTime(), POLL_INTERVAL_MS)) {
      return;
    }
    lastPollTime = clock.getTime();
    pollCount += 1;
    void pollWeather(runtime, locationId, {retriesFailures: pollCount % POLLS_PER_RETRY === 0});
    void updatePosition(runtime, 'poll');
  });
}
