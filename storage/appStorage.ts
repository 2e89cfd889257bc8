import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStore} from 'services/deviceServices';
import {BRIEFINGS_FORMAT} from 'storage/briefings';
import {findLocation, LOCATIONS_FORMAT, type LocationStore} from 'storage/locations';
import {openPersistentStore, type PersistentStore, type StoredFormat} from 'storage/persistentStore';
import {SETTINGS_FORMAT} from 'storage/settings';
import {openSnapshotStore, type SnapshotStore} from 'storage/snapshots';
import type {Briefing} from 'types/briefing';
import type {Settings} from 'types/settings';

export interface AppStorage {
  locations: LocationStore;
  settings: PersistentStore<Settings>;
  briefings: PersistentStore<Briefing[]>;
  snapshots: SnapshotStore;
  writeFailureCount: StoreApi<number>;
  /** Writes every unsaved change, including those whose earlier write failed. */
  flush: () => Promise<void>;
}

export async function openAppStorage(keyValueStore: KeyValueStore): Promise<AppStorage> {
  const writeFailureCount = createStore(() => 0);

  function openStore<Value>(format: StoredFormat<Value>): Promise<PersistentStore<Value>> {
    return openPersistentStore(keyValueStore, format, () => writeFailureCount.setState(count => count + 1));
  }

  const stores = await Promise.all([
    openStore(LOCATIONS_FORMAT),
    openStore(SETTINGS_FORMAT),
    openStore(BRIEFINGS_FORMAT),
    openSnapshotStore(keyValueStore),
  ]);
  const [locations, settings, briefings, snapshots] = stores;

  // The process can end between the deletion of a location and the deletion of its snapshots.
  for (const locationId of snapshots.getLocationIds()) {
    if (!findLocation(locations, locationId)) {
      snapshots.removeLocation(locationId);
    }
  }

  async function flush(): Promise<void> {
    await Promise.all(stores.map(store => store.flush()));
  }

  return {locations, settings, briefings, snapshots, writeFailureCount, flush};
}
