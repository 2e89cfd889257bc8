import {useSource} from 'hooks/useSource';
import type {GridForecast} from 'types/forecast';
import type {SavedLocation} from 'types/location';
import {selectCurrentGrid} from 'weather/currentGrid';

/** Returns the amounts and gusts that supplement the forecast. */
export function useGridForecast(location: SavedLocation): GridForecast | undefined {
  return selectCurrentGrid(useSource(location, 'gridForecast').snapshot, useSource(location, 'forecast').snapshot);
}
