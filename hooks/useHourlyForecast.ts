import {useMemo} from 'react';

import {useNow} from 'hooks/useNow';
import {type SourceState, useSource} from 'hooks/useSource';
import type {HourlyPoint} from 'types/forecast';
import type {SavedLocation} from 'types/location';
import {HOUR_MS} from 'utils/time';
import {getUnendedHours} from 'weather/hourly';

interface HourlyForecastResult extends SourceState {
  /** The hours that have not ended. Not empty when the status is `ready`. */
  hours: HourlyPoint[];
}

export function useHourlyForecast(location: SavedLocation): HourlyForecastResult {
  const {snapshot, statusWithoutData, retry} = useSource(location, 'hourly');
  const now = useNow(HOUR_MS);
  const hourly = snapshot?.data;
  const hours = useMemo(() => getUnendedHours(hourly ?? [], now), [hourly, now]);
  return {hours, status: hours.length > 0 ? 'ready' : statusWithoutData, retry};
}
