import {fireEvent, screen} from '@testing-library/react-native';

import {saveBriefing} from 'storage/briefings';
import {findLocation} from 'storage/locations';
import {
  addCity,
  deleteLocation,
  getCard,
  getHomeTitle,
  listCardNames,
  monitorLocation,
  openLocations,
  openSearch,
  pressMenuAction,
  renameLocation,
} from 'tests/support/locationActions';
import {advanceTimers, changeDevice, closeApp, createDevice, renderApp} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';

/** Opens Locations with one briefing for each of `locationIds`. Returns the briefing store. */
async function openWithBriefings(locationIds) {
  const {briefings} = (await renderApp(await createDevice())).storage;
  await changeDevice(() =>
    locationIds.forEach((locationId, index) =>
      saveBriefing(briefings, `briefing${index}`, {locationId, time: '07:00', period: 'today', enabled: true}),
    ),
  );
  await openTab('Locations');
  return briefings;
}

function listSnapshotKeys(device, locationId) {
  return [...device.keyValueStore.entries.keys()].filter(key => key.startsWith(`snapshot/${locationId}/`));
}

describe('reorder', () => {
  test('an accessibility action moves a card by one row', async () => {
    await openLocations();

    await fireEvent(getCard('Denver, CO'), 'accessibilityAction', {nativeEvent: {actionName: 'moveUp'}});

    expect(listCardNames()).toEqual(['Denver, CO', 'Current location', 'Tulsa, OK', 'Fairbanks, AK']);
  });

  test('no move leads past either end of the list', async () => {
    await openLocations();

    expect(getCard('Current location').props.accessibilityActions).toEqual([{name: 'moveDown', label: 'Move down'}]);
    expect(getCard('Fairbanks, AK').props.accessibilityActions).toEqual([{name: 'moveUp', label: 'Move up'}]);
  });
});

describe('rename', () => {
  test('a name of 60 characters is saved without its surrounding spaces', async () => {
    await openLocations();

    await renameLocation('Denver, CO', `  ${'x'.repeat(60)} `);

    expect(listCardNames()).toContain('x'.repeat(60));
  });

  test.each([
    ['a blank name', '   ', 'Enter a name.'],
    ['a name of 61 characters', 'x'.repeat(61), 'Shorten the name to 60 characters or fewer.'],
  ])('%s is rejected with a message', async (_, name, expectedMessage) => {
    await openLocations();

    await renameLocation('Denver, CO', name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listCardNames()).toContain('Denver, CO');
  });
});

describe('delete', () => {
  test('Cancel in the confirmation keeps the location', async () => {
    await openLocations();
    await pressMenuAction('Denver, CO', 'Delete');

    await pressControl('Cancel');

    expect(listCardNames()).toContain('Denver, CO');
  });

  test('the confirmation counts the briefings of the location', async () => {
    await openWithBriefings(['denver', 'tulsa', 'denver']);

    await pressMenuAction('Denver, CO', 'Delete');

    expect(screen.getByText(/Its 2 briefings will be deleted too\./)).toBeOnTheScreen();
  });

  test('only the briefings of the location are deleted with it', async () => {
    const briefings = await openWithBriefings(['denver', 'tulsa', 'denver']);

    await deleteLocation('Denver, CO');

    expect(briefings.getState().map(briefing => briefing.locationId)).toEqual(['tulsa']);
  });

  test('the stored weather is deleted, and a late response does not restore it', async () => {
    const device = await openLocations('slow');
    await advanceTimers(2500);
    expect(listSnapshotKeys(device, 'denver')).toContain('snapshot/denver/hourly');

    await deleteLocation('Denver, CO');
    await advanceTimers(5000);

    expect(listSnapshotKeys(device, 'denver')).toEqual([]);
  });

  test('deleting the selected location leaves Home on the first one', async () => {
    await openLocations();

    await deleteLocation('Denver, CO');

    await openTab('Home');
    expect(getHomeTitle('Current location, Near Wichita, KS')).toBeOnTheScreen();
  });

  test('a deletion at the limit enables Add', async () => {
    await openLocations('location-limit');

    await deleteLocation('Denver, CO');

    expect(screen.getByRole('button', {name: 'Add location'})).toBeEnabled();
  });

  test('the current location has no Delete action', async () => {
    await openLocations();

    await pressControl('Options for Current location');

    expect(screen.getByText(/It can’t be deleted/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Delete'})).toBeNull();
  });
});

describe('restart', () => {
  test('additions, names, order, deletions, monitoring and the selection are kept', async () => {
    const device = await openSearch();
    await addCity('Boise', 'Boise, Idaho');
    await openTab('Locations');
    await renameLocation('Denver, CO', 'Cabin');
    await pressMenuAction('Cabin', 'Move up');
    await deleteLocation('Tulsa, OK');
    await monitorLocation('Cabin');
    await closeApp();

    const {storage} = await renderApp(device);

    expect(getHomeTitle('Boise, ID')).toBeOnTheScreen();
    await openTab('Locations');
    expect(listCardNames()).toEqual(['Cabin', 'Current location', 'Fairbanks, AK', 'Boise, ID']);
    expect(findLocation(storage.locations, 'denver').monitorAlerts).toBe(true);
  });

  test('one corrupt record loses no other', async () => {
    const device = await createDevice();
    const {entries} = device.keyValueStore;
    entries.set('locations', entries.get('locations').replace('"name":"Denver, CO"', '"name":7'));

    await renderApp(device);

    await openTab('Locations');
    expect(listCardNames()).toEqual(['Current location', 'Tulsa, OK', 'Fairbanks, AK']);
  });
});
