import type {KeyValueStore} from 'services/deviceServices';

export interface FakeKeyValueStore extends KeyValueStore {
  entries: Map<string, string>;
  /** Makes every write reject. */
  isFull: boolean;
  onChange?: () => void;
}

export function createFakeKeyValueStore(): FakeKeyValueStore {
  function applyWrite(write: () => void): Promise<void> {
    if (store.isFull) {
      return Promise.reject(new Error('database or disk is full'));
    }
    write();
    store.onChange?.();
    return Promise.resolve();
  }

  const store: FakeKeyValueStore = {
    entries: new Map(),
    isFull: false,
    getItem: key => Promise.resolve(store.entries.get(key) ?? null),
    getAllKeys: () => Promise.resolve([...store.entries.keys()]),
    multiGet: keys => Promise.resolve(keys.map(key => [key, store.entries.get(key) ?? null])),
    setItem: (key, value) => applyWrite(() => store.entries.set(key, value)),
    multiRemove: keys => applyWrite(() => keys.forEach(key => store.entries.delete(key))),
  };
  return store;
}
