import {useSource} from 'hooks/useSource';
import type {GridForecast} from 'types/forecast';
import type {SavedLocation} from 'types/location';
import {HOUR_MS} from 'utils/time';

/** Offices revise a forecast several times a day. Amounts from an earlier revision can contradict its text. */
const MAX_LAG_MS = 6 * HOUR_MS;

/** Returns the amounts and gusts that supplement the forecast, or undefined when they are missing or lag behind it. */
export function useGridForecast(location: SavedLocation): GridForecast | undefined {
  const grid = useSource(location, 'gridForecast').snapshot;
  const forecast = useSource(location, 'forecast').snapshot;
  return grid && forecast && forecast.fetchedAt - grid.fetchedAt > MAX_LAG_MS ? undefined : grid?.data;
}
