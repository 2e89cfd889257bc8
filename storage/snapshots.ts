import {Mutex} from 'async-mutex';
import {z} from 'zod';

import type {KeyValueStore} from 'services/deviceServices';
import {CURRENT_LOCATION_ID} from 'types/location';
import {type Snapshot, type SourceData, type SourceName, sourceSchemas} from 'types/snapshot';
import {logger} from 'utils/logger';

const KEY_PREFIX = 'snapshot/';

const envelopeSchema = z.object({data: z.unknown(), fetchedAt: z.number()});

/** One entry per location and source. Snapshots can be fetched again, so a storage failure is only logged. */
export interface SnapshotStore {
  read: <Name extends SourceName>(locationId: string, source: Name) => Snapshot<SourceData<Name>> | undefined;
  write: <Name extends SourceName>(locationId: string, source: Name, snapshot: Snapshot<SourceData<Name>>) => void;
  removeLocation: (locationId: string) => void;
  getLocationIds: () => Set<string>;
  /** Resolves when all pending writes have ended. */
  flush: () => Promise<void>;
}

function getKey(locationId: string, source: SourceName): string {
  return `${KEY_PREFIX}${locationId}/${source}`;
}

function getLocationId(key: string): string {
  return key.slice(KEY_PREFIX.length, key.lastIndexOf('/'));
}

function redactStationDistance(key: string, value: unknown): unknown {
  return key === 'stationDistanceKm' ? null : value;
}

async function readEntries(keyValueStore: KeyValueStore): Promise<Map<string, string | null>> {
  try {
    const keys = await keyValueStore.getAllKeys();
    return new Map(await keyValueStore.multiGet(keys.filter(key => key.startsWith(KEY_PREFIX))));
  } catch {
    logger.warn('Reading the snapshots failed.');
    return new Map();
  }
}

/** Loads the text of every snapshot. An entry is parsed only when it is read, so start-up parses one location. */
export async function openSnapshotStore(keyValueStore: KeyValueStore): Promise<SnapshotStore> {
  const entries = await readEntries(keyValueStore);
  const writeMutex = new Mutex();

  function enqueueWrite(operation: () => Promise<void>): void {
    writeMutex.runExclusive(operation).catch(() => logger.warn('Writing a snapshot failed.'));
  }

  function removeKeys(keys: string[]): void {
    if (keys.length > 0) {
      keys.forEach(key => entries.delete(key));
      enqueueWrite(() => keyValueStore.multiRemove(keys));
    }
  }

  function read<Name extends SourceName>(locationId: string, source: Name): Snapshot<SourceData<Name>> | undefined {
    const key = getKey(locationId, source);
    const text = entries.get(key);
    if (!text) {
      return undefined;
    }
    try {
      const {data, fetchedAt} = envelopeSchema.parse(JSON.parse(text));
      return {data: sourceSchemas[source].parse(data) as SourceData<Name>, fetchedAt};
    } catch {
      logger.warn(`Dropped the invalid snapshot "${key}".`);
      removeKeys([key]);
      return undefined;
    }
  }

  function write(locationId: string, source: SourceName, snapshot: Snapshot<unknown>): void {
    // Distances to stations would reveal the position of the device.
    const isCurrent = locationId === CURRENT_LOCATION_ID;
    if (isCurrent && source === 'stations') {
      return;
    }
    const key = getKey(locationId, source);
    const text = JSON.stringify(snapshot, isCurrent && source === 'observation' ? redactStationDistance : undefined);
    entries.set(key, text);
    enqueueWrite(() => keyValueStore.setItem(key, text));
  }

  return {
    read,
    write,
    removeLocation: locationId => removeKeys([...entries.keys()].filter(key => getLocationId(key) === locationId)),
    getLocationIds: () => new Set([...entries.keys()].map(getLocationId)),
    flush: () => writeMutex.waitForUnlock(),
  };
}
