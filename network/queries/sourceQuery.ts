import type {QueryFunctionContext} from '@tanstack/react-query';

import {createStaleTime, getSourceQueryKey} from 'network/queries/cache';
import {requestGridCell} from 'network/queries/point';
import {type SourceContext, SOURCES} from 'network/queries/sources';
import type {Runtime} from 'runtime';
import {findLocation} from 'storage/locations';
import type {SavedLocation} from 'types/location';
import type {Snapshot, SourceData, SourceName} from 'types/snapshot';
import {isOutsideCoverage} from 'weather/savedLocation';

interface SourceQuery<Data> {
  queryKey: readonly unknown[];
  queryFn: (context: QueryFunctionContext) => Promise<Snapshot<Data>>;
  initialData: () => Snapshot<Data> | undefined;
  staleTime: ReturnType<typeof createStaleTime>;
  enabled: boolean;
}

function createSourceContext(runtime: Runtime, location: SavedLocation, signal: AbortSignal): SourceContext {
  return {
    httpClient: runtime.services.httpClient,
    clock: runtime.services.clock,
    signal,
    requestGridCell: request => requestGridCell(runtime, location.id, request),
    readStoredSource: name => runtime.storage.snapshots.read(location.id, name)?.data,
    loadSource: async name => (await loadSource(runtime, location, name)).data,
  };
}

/** Returns the query options of one source. The stored snapshot seeds the query and each result replaces it. */
export function getSourceQuery<Name extends SourceName>(
  runtime: Runtime,
  location: SavedLocation,
  name: Name,
): SourceQuery<SourceData<Name>> {
  const {services, storage} = runtime;
  const request = SOURCES[name].createRequest(location);
  return {
    queryKey: getSourceQueryKey(location.id, name, request?.input),
    queryFn: async ({signal}) => {
      if (!request) {
        throw new Error(`Location "${location.id}" lacks the input of source "${name}".`);
      }
      const data = await request.send(createSourceContext(runtime, location, signal));
      const snapshot = {data, fetchedAt: services.clock.getTime()};
      if (!signal.aborted && findLocation(storage.locations, location.id)) {
        storage.snapshots.write(location.id, name, snapshot);
      }
      return snapshot;
    },
    initialData: () => storage.snapshots.read(location.id, name),
    staleTime: createStaleTime(services.clock, SOURCES[name].maxAgeMs),
    enabled: request !== null && !isOutsideCoverage(location),
  };
}

/** Returns the snapshot of one source. It is requested first when it is stale or `isForced` is set. */
export function loadSource<Name extends SourceName>(
  runtime: Runtime,
  location: SavedLocation,
  name: Name,
  {isForced = false}: {isForced?: boolean} = {},
): Promise<Snapshot<SourceData<Name>>> {
  const query = getSourceQuery(runtime, location, name);
  return runtime.queryClient.query(isForced ? {...query, staleTime: 0} : query);
}
