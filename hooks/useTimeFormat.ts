import {useMemo, useSyncExternalStore} from 'react';

import {useServices} from 'hooks/useRuntime';
import type {SavedLocation} from 'types/location';
import type {TimeFormat} from 'utils/timeFormat';

/** Uses the phone's time zone without a `location`, and until the location's zone is known. */
export function useTimeFormat(location?: SavedLocation): TimeFormat {
  const {clock} = useServices();
  const is24Hour = useSyncExternalStore(clock.subscribe, clock.is24Hour);
  const deviceTimeZone = useSyncExternalStore(clock.subscribe, clock.getTimeZone);
  const timeZone = location?.area?.timeZone ?? deviceTimeZone;
  return useMemo(() => ({timeZone, is24Hour}), [timeZone, is24Hour]);
}
