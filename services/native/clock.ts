import {getCalendars} from 'expo-localization';

import type {Clock, Lifecycle} from 'services/deviceServices';
import {createTicker} from 'utils/ticker';

/** Android can report an offset such as `GMT-05:00`, which Hermes rejects. The `Etc` names have the opposite sign. */
function convertToZoneName(timeZone: string): string {
  return timeZone.replace(
    /^GMT([+-])(\d\d):00$/,
    (_match, sign: string, hours: string) => `Etc/GMT${sign === '-' ? '+' : '-'}${Number(hours)}`,
  );
}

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
    getTimeZone: () => convertToZoneName(calendar.timeZone ?? 'UTC'),
    is24Hour: () => calendar.uses24hourClock ?? false,
    subscribe: ticker.subscribe,
  };
}
