import {updatePosition} from 'network/queries/position';
import {pollWeather} from 'network/queries/refresh';
import type {Runtime} from 'runtime';
import type {Unsubscribe} from 'services/deviceServices';
import {findLocation} from 'storage/locations';
import {CURRENT_LOCATION_ID} from 'types/location';
import {isFresh, MINUTE_MS} from 'utils/time';

const POLL_INTERVAL_MS = MINUTE_MS;
const POLLS_PER_RETRY = 5;

/** Polls the weather of a location, and follows the device while the current location is on screen or monitored. */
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
    if (
      locationId === CURRENT_LOCATION_ID ||
      findLocation(runtime.storage.locations, CURRENT_LOCATION_ID)?.monitorAlerts
    ) {
      void updatePosition(runtime, 'poll');
    }
  });
}
