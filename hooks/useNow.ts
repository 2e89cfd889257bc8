import {useSyncExternalStore} from 'react';

import {useServices} from 'hooks/useRuntime';
import {MINUTE_MS} from 'utils/time';

/** Returns a primitive that depends on the time. A clock tick re-renders the caller only when that value changes. */
export function useClockValue<Value extends boolean | number | string | null>(getValue: (now: number) => Value): Value {
  const {clock} = useServices();
  return useSyncExternalStore(clock.subscribe, () => getValue(clock.getTime()));
}

/** Returns the time in epoch milliseconds, rounded down to `resolutionMs`. */
export function useNow(resolutionMs = MINUTE_MS): number {
  return useClockValue(now => Math.floor(now / resolutionMs) * resolutionMs);
}
