import {createFakeKeyValueStore} from 'dev/device/fakeKeyValueStore';
import {openAppStorage} from 'storage/appStorage';
import {openSnapshotStore} from 'storage/snapshots';
import {createObservation, createPeriod} from 'tests/support/models';

const FORECAST = {data: [createPeriod()], fetchedAt: 1000};

async function storeSnapshots(...entries) {
  const keyValueStore = createFakeKeyValueStore();
  const snapshots = await openSnapshotStore(keyValueStore);
  entries.forEach(entry => snapshots.write(...entry));
  await snapshots.flush();
  return keyValueStore;
}

test('a snapshot survives a restart', async () => {
  const snapshots = await openSnapshotStore(await storeSnapshots(['denver', 'forecast', FORECAST]));

  expect(snapshots.read('denver', 'forecast')).toEqual(FORECAST);
});

test.each(['{"data":', '{"data":[{"name":"Today"}],"fetchedAt":1}', 'null'])(
  'the invalid snapshot %s is dropped',
  async text => {
    const keyValueStore = createFakeKeyValueStore();
    keyValueStore.entries.set('snapshot/denver/forecast', text);

    const snapshots = await openSnapshotStore(keyValueStore);

    expect(snapshots.read('denver', 'forecast')).toBeUndefined();
  },
);

test("removing a location leaves the other locations' entries", async () => {
  const keyValueStore = await storeSnapshots(['denver', 'forecast', FORECAST], ['denver2', 'forecast', FORECAST]);
  const snapshots = await openSnapshotStore(keyValueStore);

  snapshots.removeLocation('denver');
  await snapshots.flush();

  expect([...keyValueStore.entries.keys()]).toEqual(['snapshot/denver2/forecast']);
});

test('the snapshots of a location that no longer exists are removed at start-up', async () => {
  const keyValueStore = await storeSnapshots(['deleted', 'forecast', FORECAST], ['current', 'forecast', FORECAST]);

  await (await openAppStorage(keyValueStore)).flush();

  expect([...keyValueStore.entries.keys()]).toEqual(['snapshot/current/forecast']);
});

test.each([
  ['current', null],
  ['denver', 10],
])('the stored station distance of location "%s" is %s', async (locationId, expected) => {
  const snapshot = {data: createObservation({stationDistanceKm: 10}), fetchedAt: 1000};

  const snapshots = await openSnapshotStore(await storeSnapshots([locationId, 'observation', snapshot]));

  expect(snapshots.read(locationId, 'observation').data.stationDistanceKm).toBe(expected);
});

test('the station list of the current location is not stored', async () => {
  const snapshot = {data: [{id: 'KDEN', name: 'Denver', distanceKm: 10}], fetchedAt: 1000};

  const keyValueStore = await storeSnapshots(['current', 'stations', snapshot]);

  expect(keyValueStore.entries.size).toBe(0);
});
