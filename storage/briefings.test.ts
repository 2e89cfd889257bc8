import {createFakeKeyValueStore} from 'dev/device/fakeKeyValueStore';
import {openAppStorage} from 'storage/appStorage';
import {saveBriefing} from 'storage/briefings';

const DRAFT = {locationId: 'current', time: '07:00', period: 'today', enabled: true};

async function createFullStore() {
  const {briefings} = await openAppStorage(createFakeKeyValueStore());
  ['a', 'b', 'c', 'd', 'e'].forEach(id => saveBriefing(briefings, id, DRAFT));
  return briefings;
}

function getIds(store) {
  return store.getState().map(({id}) => id);
}

test('a sixth briefing is refused', async () => {
  const store = await createFullStore();

  expect(saveBriefing(store, 'f', DRAFT)).toBe(false);
  expect(getIds(store)).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('an edit in a full list moves the briefing to the position of its time', async () => {
  const store = await createFullStore();

  saveBriefing(store, 'd', {...DRAFT, time: '06:59'});

  expect(getIds(store)).toEqual(['d', 'a', 'b', 'c', 'e']);
});

test('turning a briefing off keeps its position among those with the same time', async () => {
  const store = await createFullStore();

  saveBriefing(store, 'b', {...DRAFT, enabled: false});

  expect(getIds(store)).toEqual(['a', 'b', 'c', 'd', 'e']);
});
