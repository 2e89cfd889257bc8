import {useQuery} from '@tanstack/react-query';
import {useStore} from 'zustand';

import {useIsOnline} from 'hooks/useDeviceState';
import {useRuntime} from 'hooks/useRuntime';
import {NoForecastError} from 'network/errors';
import {updatePosition} from 'network/queries/position';
import {refreshWeather} from 'network/queries/refresh';
import {getSourceQuery} from 'network/queries/sourceQuery';
import {SOURCES} from 'network/queries/sources';
import type {SavedLocation} from 'types/location';
import type {Snapshot, SourceData, SourceName} from 'types/snapshot';
import {isFresh} from 'utils/time';

/** The reason why a source has nothing to show. */
export type MissingDataStatus = 'loading' | 'failed' | 'offline' | 'noForecast';

export interface SourceState {
  status: 'ready' | MissingDataStatus;
  /** Requests the source again, along with whatever else is missing or stale for the location. */
  retry: () => void;
}

export interface SourceResult<Data> extends SourceState {
  /** Present, however old, when the status is `ready`. */
  snapshot: Snapshot<Data> | undefined;
  /** The status to show when everything in `snapshot` has ended. */
  statusWithoutData: MissingDataStatus;
  /** True from a failed request until the next successful one. */
  hasFailed: boolean;
}

/** Subscribes to one source of a location, and requests it on mount when it is stale. */
export function useSource<Name extends SourceName>(
  location: SavedLocation,
  name: Name,
  {isEnabled = true}: {isEnabled?: boolean} = {},
): SourceResult<SourceData<Name>> {
  const runtime = useRuntime();
  const isOnline = useIsOnline();
  const isLocating = useStore(runtime.position, ({status}) => !location.coordinates && status === 'locating');
  const options = getSourceQuery(runtime, location, name);
  const {data, error, errorUpdatedAt, dataUpdatedAt} = useQuery({...options, enabled: options.enabled && isEnabled});

  function getStatusWithoutData(): MissingDataStatus {
    if (error instanceof NoForecastError) {
      return 'noForecast';
    }
    if (isLocating) {
      return 'loading';
    }
    if (!isOnline) {
      return 'offline';
    }
    // A successful response can consist of ended periods. No further request follows while it is fresh.
    const hasFreshResponse = data && isFresh(data.fetchedAt, runtime.services.clock.getTime(), SOURCES[name].maxAgeMs);
    return error || !location.coordinates || hasFreshResponse ? 'failed' : 'loading';
  }

  function retry(): void {
    if (!location.coordinates) {
      void updatePosition(runtime);
    }
    void refreshWeather(runtime, location.id, {sources: [name], isForced: true});
    void refreshWeather(runtime, location.id);
  }

  const statusWithoutData = getStatusWithoutData();
  return {
    snapshot: data,
    status: data ? 'ready' : statusWithoutData,
    statusWithoutData,
    hasFailed: error !== null || errorUpdatedAt > dataUpdatedAt,
    retry,
  };
}
