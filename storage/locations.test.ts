import fc from 'fast-check';

import {createFakeKeyValueStore} from 'dev/device/fakeKeyValueStore';
import {LOCATIONS_FORMAT, moveLocation, removeLocation, savePlace, updateLocation} from 'storage/locations';
import {openPersistentStore} from 'storage/persistentStore';

function createPlace(index) {
  return {name: `Place ${index}`, coordinates: {lat: 30 + index, lon: -100}};
}

async function createLocationStore(savedCount) {
  const store = await openPersistentStore(createFakeKeyValueStore(), LOCATIONS_FORMAT, jest.fn());
  for (let index = 0; index < savedCount; index++) {
    savePlace(store, createPlace(index), 0);
  }
  return store;
}

function listIds(store) {
  return store.getState().map(location => location.id);
}

test('the current location does not count toward the limit of 10', async () => {
  const store = await createLocationStore(9);

  expect(savePlace(store, createPlace(9), 0).name).toBe('Place 9');
});

test('an 11th place is not saved', async () => {
  const store = await createLocationStore(10);

  expect(savePlace(store, createPlace(10), 0)).toBeUndefined();
  expect(store.getState()).toHaveLength(11);
});

test('a duplicate returns the saved location, also at the limit', async () => {
  const store = await createLocationStore(10);

  expect(savePlace(store, {...createPlace(3), name: 'Other name'}, 0).name).toBe('Place 3');
});

test('a place at the position of the phone is not a duplicate', async () => {
  const store = await createLocationStore(0);
  updateLocation(store, 'current', {coordinates: createPlace(0).coordinates});

  expect(savePlace(store, createPlace(0), 0).name).toBe('Place 0');
});

test('the current location cannot be removed', async () => {
  const store = await createLocationStore(0);

  removeLocation(store, 'current');

  expect(listIds(store)).toEqual(['current']);
});

test('a move puts the location at toIndex and keeps the order of the others', async () => {
  const store = await createLocationStore(10);

  fc.assert(
    fc.property(fc.constantFrom(...listIds(store)), fc.nat(10), (movedId, toIndex) => {
      const otherIds = listIds(store).filter(id => id !== movedId);

      moveLocation(store, movedId, toIndex);

      expect(listIds(store)).toEqual(otherIds.toSpliced(toIndex, 0, movedId));
    }),
    {seed: 1},
  );
});
