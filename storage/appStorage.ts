import {createStore, type StoreApi} from 'zustand/vanilla';

import type {KeyValueStore} from 'services/deviceServices';
import {BRIEFINGS_FORMAT, type BriefingStore} from 'storage/briefings';
import {findLocation, LOCATIONS_FORMAT, type LocationStore} from 'storage/locations';
import {MONITORING_FORMAT, type MonitoringState, NOTIFIED_ALERTS_FORMAT} from 'storage/monitoring';
import {openPersistentStore, type PersistentStore, type StoredFormat} from 'storage/persistentStore';
import {SETTINGS_FORMAT} from 'storage/settings';
import {openSnapshotStore, type SnapshotStore} from 'storage/snapshots';
import type {Settings} from 'types/settings';
import type {NotificationRecord} from 'weather/alerts/notification/records';

export interface AppStorage {
  locations: LocationStore;
  settings: PersistentStore<Settings>;
  briefings: BriefingStore;
  monitoring: PersistentStore<MonitoringState>;
  notifiedAlerts: PersistentStore<NotificationRecord[]>;
  snapshots: SnapshotStore;
  /** True when the locations or the briefings could not be read. A missing record then does not prove a deletion. */
  hasReadFailure: boolean;
  writeFailureCount: StoreApi<number>;
  /** Writes every unsaved change, including those whose earlier write failed. */
  flush: () => Promise<void>;
}

/** The process can end between the deletion of a location and the deletion of its snapshots and briefings. */
function removeOrphans({locations, briefings, snapshots}: AppStorage): void {
  for (const locationId of snapshots.getLocationIds()) {
    if (!findLocation(locations, locationId)) {
      snapshots.removeLocation(locationId);
    }
  }
  briefings.update(records => records.filter(({locationId}) => findLocation(locations, locationId) !== undefined));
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
    openStore(MONITORING_FORMAT),
    openStore(NOTIFIED_ALERTS_FORMAT),
    openSnapshotStore(keyValueStore),
  ]);
  const [locations, settings, briefings, monitoring, notifiedAlerts, snapshots] = stores;
  const storage: AppStorage = {
    locations,
    settings,
    briefings,
    monitoring,
    notifiedAlerts,
    snapshots,
    hasReadFailure: locations.readStatus === 'failed' || briefings.readStatus === 'failed',
    writeFailureCount,
    flush: async () => {
      await Promise.all(stores.map(store => store.flush()));
    },
  };
  if (locations.readStatus === 'complete') {
    removeOrphans(storage);
  }
  return storage;
}
