import {useMemo} from 'react';

import {useNow} from 'hooks/useNow';
import {type SourceState, useSource} from 'hooks/useSource';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {SavedLocation} from 'types/location';
import {HOUR_MS} from 'utils/time';
import {type ForecastDay, groupForecastDays} from 'weather/forecastDays';

interface ForecastDaysResult extends SourceState {
  /** Not empty when the status is `ready`. */
  days: ForecastDay[];
}

export function useForecastDays(location: SavedLocation): ForecastDaysResult {
  const {snapshot, statusWithoutData, retry} = useSource(location, 'forecast');
  const {timeZone} = useTimeFormat(location);
  const now = useNow(HOUR_MS);
  const periods = snapshot?.data;
  const days = useMemo(() => groupForecastDays(periods ?? [], now, timeZone), [periods, now, timeZone]);
  return {days, status: days.length > 0 ? 'ready' : statusWithoutData, retry};
}
