import fc from 'fast-check';
import {z} from 'zod';

import {createFakeKeyValueStore} from 'dev/device/fakeKeyValueStore';
import {openPersistentStore, parseRecords} from 'storage/persistentStore';

const FORMAT = {key: 'names', version: 1, defaultValue: [], parse: data => parseRecords(data, z.string())};

async function openStore(storedText, keyValueStore = createFakeKeyValueStore()) {
  if (storedText !== undefined) {
    keyValueStore.entries.set('names', storedText);
  }
  const onWriteFailure = jest.fn();
  const store = await openPersistentStore(keyValueStore, FORMAT, onWriteFailure);
  return {store, keyValueStore, onWriteFailure};
}

async function addName(store, name) {
  store.update(names => [...names, name]);
  await store.flush();
}

const UNREADABLE_TEXTS = [
  ['truncated JSON', '{"version":1,"data":["a"'],
  ['another version', '{"version":2,"data":["a"]}'],
  ['an invalid record', '{"version":1,"data":["a",7]}'],
];

test('a value is written with its format version', async () => {
  const {store, keyValueStore} = await openStore();

  await addName(store, 'a');

  expect(keyValueStore.entries.get('names')).toBe('{"version":1,"data":["a"]}');
});

test('one invalid record does not discard the others', async () => {
  const {store} = await openStore('{"version":1,"data":["a",7,"b"]}');

  expect(store.getState()).toEqual(['a', 'b']);
});

test.each(UNREADABLE_TEXTS)('text with %s is not overwritten while nothing changes', async (_, text) => {
  const {store, keyValueStore} = await openStore(text);

  store.update(names => [...names]);
  await store.flush();

  expect([...keyValueStore.entries]).toEqual([['names', text]]);
});

test.each(UNREADABLE_TEXTS)('text with %s is backed up before a change replaces it', async (_, text) => {
  const {store, keyValueStore} = await openStore(text);

  await addName(store, 'b');

  expect(keyValueStore.entries.get('names.unreadable')).toBe(text);
});

test('an entry whose read failed is never written', async () => {
  const failingStore = {...createFakeKeyValueStore(), getItem: () => Promise.reject(new Error('I/O error'))};
  const {store, keyValueStore} = await openStore('{"version":1,"data":["a"]}', failingStore);

  await addName(store, 'b');

  expect(keyValueStore.entries.get('names')).toBe('{"version":1,"data":["a"]}');
});

test('a failed write is reported', async () => {
  const {store, keyValueStore, onWriteFailure} = await openStore();
  keyValueStore.isFull = true;

  await addName(store, 'a');

  expect(onWriteFailure).toHaveBeenCalled();
});

test('a change whose write failed is written by the next flush', async () => {
  const {store, keyValueStore} = await openStore();
  keyValueStore.isFull = true;
  await addName(store, 'a');
  keyValueStore.isFull = false;

  await store.flush();

  expect(keyValueStore.entries.get('names')).toBe('{"version":1,"data":["a"]}');
});

test('any sequence of concurrent updates is read back without loss', async () => {
  const property = fc.asyncProperty(fc.array(fc.string({unit: 'binary'})), async names => {
    const {store, keyValueStore} = await openStore();
    await Promise.all(names.map(name => addName(store, name)));

    const reopened = await openStore(undefined, keyValueStore);

    expect(reopened.store.getState()).toEqual(names);
  });
  await fc.assert(property, {seed: 1});
});
