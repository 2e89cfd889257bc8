import {isNotFoundError, NoForecastError, NotCoveredError} from 'network/errors';
import {fetchPoint} from 'network/nws/points';
import {createStaleTime, discardWeather, getSourceQueryKey} from 'network/queries/cache';
import type {Runtime} from 'runtime';
import {findLocation, updateLocation} from 'storage/locations';
import type {Coordinates, ForecastPoint, GridCell, SavedLocation} from 'types/location';
import {DAY_MS, isFresh} from 'utils/time';
import {isInsideWarnedPolygon} from 'weather/alerts/warnedArea';

const POINT_MAX_AGE_MS = DAY_MS;

/** Resolves to null outside coverage. Concurrent and repeated lookups of the same coordinates share one request. */
export async function lookUpPoint(
  {queryClient, services}: Runtime,
  coordinates: Coordinates,
  maxAgeMs = POINT_MAX_AGE_MS,
): Promise<ForecastPoint | null> {
  const snapshot = await queryClient.query({
    queryKey: ['point', coordinates],
    queryFn: async () => {
      const data = await fetchPoint(services.httpClient, coordinates).catch((error: unknown) => {
        if (error instanceof NotCoveredError) {
          return null;
        }
        throw error;
      });
      return {data, fetchedAt: services.clock.getTime()};
    },
    staleTime: createStaleTime(services.clock, maxAgeMs),
  });
  return snapshot.data;
}

function hasLeftArea({area}: SavedLocation, point: ForecastPoint | null): boolean {
  const zones = point?.area.zones;
  return area !== null && (area.zones.forecastZone !== zones?.forecastZone || area.zones.county !== zones.county);
}

/** Keeps the alerts that have already arrived for `coordinates`, and the earlier ones whose polygon contains them. */
function discardPreviousWeather(runtime: Runtime, id: string, coordinates: Coordinates): void {
  const {snapshots} = runtime.storage;
  const storedAlerts = snapshots.read(id, 'pointAlerts');
  const pointAlerts = runtime.queryClient
    .getQueryCache()
    .find({queryKey: getSourceQueryKey(id, 'pointAlerts', coordinates)});
  // With no data update, the query holds only the stored snapshot, which belongs to the previous area.
  discardWeather(runtime, id, query => query !== pointAlerts || query.state.dataUpdateCount === 0);
  const coveringAlerts = storedAlerts?.data.filter(alert => isInsideWarnedPolygon(alert, coordinates)) ?? [];
  if (storedAlerts && coveringAlerts.length > 0) {
    snapshots.write(id, 'pointAlerts', {...storedAlerts, data: coveringAlerts});
  }
}

/** Looks up the point of a location and stores the result in its record. */
async function updatePoint(runtime: Runtime, locationId: string, maxAgeMs: number): Promise<void> {
  const {locations} = runtime.storage;
  const coordinates = findLocation(locations, locationId)?.coordinates;
  if (!coordinates) {
    return;
  }
  const point = await lookUpPoint(runtime, coordinates, maxAgeMs);

  // The location can be deleted or moved while the request is in flight.
  const location = findLocation(locations, locationId);
  if (location?.coordinates !== coordinates) {
    return;
  }
  const isFirstLookup = location.pointCheckedAt === null;
  if (isFirstLookup && hasLeftArea(location, point)) {
    discardPreviousWeather(runtime, locationId, coordinates);
  }
  // For unchanged coordinates, a 404 or a null grid is a fault of the service. It must not end monitoring or forecasts.
  const fallback = isFirstLookup ? {area: null, grid: null} : location;
  updateLocation(locations, locationId, {
    area: point?.area ?? fallback.area,
    previousZones: null,
    grid: point?.grid ?? fallback.grid,
    pointCheckedAt: new Date(runtime.services.clock.getTime()).toISOString(),
  });
}

/** Repeats the point lookup daily, because the service reassigns grid cells and zones without notice. */
export async function refreshPoint(runtime: Runtime, location: SavedLocation, isForced: boolean): Promise<void> {
  const {id, grid, pointCheckedAt} = location;
  if (pointCheckedAt === null) {
    await updatePoint(runtime, id, POINT_MAX_AGE_MS);
    return;
  }
  const isDue = !isFresh(Date.parse(pointCheckedAt), runtime.services.clock.getTime(), POINT_MAX_AGE_MS);
  if (isDue || (isForced && !grid)) {
    await updatePoint(runtime, id, 0);
  }
}

function getGridCell(runtime: Runtime, locationId: string): GridCell {
  const grid = findLocation(runtime.storage.locations, locationId)?.grid;
  if (!grid) {
    throw new NoForecastError();
  }
  return grid;
}

/** Calls `request` with the grid cell of a location. After a 404 it repeats the point lookup and the request once. */
export async function requestGridCell<Result>(
  runtime: Runtime,
  locationId: string,
  request: (grid: GridCell) => Promise<Result>,
): Promise<Result> {
  if (findLocation(runtime.storage.locations, locationId)?.pointCheckedAt === null) {
    await updatePoint(runtime, locationId, POINT_MAX_AGE_MS);
  }
  try {
    return await request(getGridCell(runtime, locationId));
  } catch (error) {
    if (!isNotFoundError(error)) {
      throw error;
    }
  }
  await updatePoint(runtime, locationId, 0);
  try {
    return await request(getGridCell(runtime, locationId));
  } catch (error) {
    throw isNotFoundError(error) ? new NoForecastError() : error;
  }
}
