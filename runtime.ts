import {QueryClient} from '@tanstack/react-query';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {DeviceServices} from 'services/deviceServices';
import {type AppStorage, openAppStorage} from 'storage/appStorage';

/** `denied` and `undetermined` are permission states. `unavailable` means that the last read failed or timed out. */
export type PositionStatus = 'denied' | 'undetermined' | 'locating' | 'available' | 'unavailable';

interface PositionState {
  status: PositionStatus;
  /** Epoch milliseconds of the last successful read. */
  readAt: number | null;
}

/** The app's state outside React. */
export interface Runtime {
  services: DeviceServices;
  storage: AppStorage;
  queryClient: QueryClient;
  position: StoreApi<PositionState>;
}

async function createRuntime(services: DeviceServices): Promise<Runtime> {
  const [storage, permission] = await Promise.all([
    openAppStorage(services.keyValueStore),
    services.position.getPermission().catch(() => 'unavailable' as const),
  ]);
  return {
    services,
    storage,
    // The HTTP client retries. Requests are also attempted offline, because the connectivity report can be wrong.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: {retry: false, retryOnMount: false, networkMode: 'always', refetchOnWindowFocus: false},
      },
    }),
    position: createStore<PositionState>(() => ({
      status: permission === 'granted' ? 'locating' : permission,
      readAt: null,
    })),
  };
}

const runtimes = new WeakMap<DeviceServices, Promise<Runtime>>();

/**
 * Returns the one runtime of `services`. The screens and the background task can run in the same process, where two
 * copies of the stored values would overwrite each other's changes.
 */
export function loadRuntime(services: DeviceServices): Promise<Runtime> {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
