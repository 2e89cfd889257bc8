import {getCalendars} from 'expo-localization';

import type {Clock, Lifecycle} from 'services/deviceServices';
import {createTicker} from 'utils/ticker';

export function createNativeClock(lifecycle: Lifecycle): Clock {
  const ticker = createTicker();
  // getCalendars is a synchronous native call, and its result changes only while the user is in the system settings.
  let [calendar] = getCalendars();
  lifecycle.subscribe(() => {
    [calendar] = getCalendars();
    ticker.notifyListeners();
  });
  return {
    getTime: () => Date.now(),
    getTimeZone: () => calendar.timeZone ?? 'UTC',
    is24Hour: () => calendar.uses24hourClock ?? false,
    subscribe: ticker.subscribe,
  };
}
