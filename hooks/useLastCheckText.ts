import {useClockValue} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {SavedLocation} from 'types/location';
import {formatTimeWithDay} from 'utils/timeFormat';

/** Returns `Last checked 1:41 PM Monday`, or null when `checkedAt` is null. */
export function useLastCheckText(location: SavedLocation, checkedAt: number | null): string | null {
  const timeFormat = useTimeFormat(location);
  return useClockValue(now =>
    checkedAt === null ? null : `Last checked ${formatTimeWithDay(checkedAt, now, timeFormat)}`,
  );
}
