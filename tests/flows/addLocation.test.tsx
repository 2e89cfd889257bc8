import {fireEvent, screen} from '@testing-library/react-native';

import {
  addCity,
  getHomeTitle,
  listCardNames,
  openLocations,
  openSearch,
  renameLocation,
  typeQuery,
} from 'tests/support/locationActions';
import {advanceTimers, changeDevice, createDevice, renderApp} from 'tests/support/renderApp';
import {listRequestUrls} from 'tests/support/requestLog';
import {chooseLocation, openTab, pressControl} from 'tests/support/userActions';

const BOISE = 'Boise, Idaho';
const INITIAL_NAMES = ['Current location', 'Denver, CO', 'Tulsa, OK', 'Fairbanks, AK'];

function countForecastDays() {
  return screen.queryAllByRole('button', {name: /high \d+ degrees/}).length;
}

test('a saved place is marked, and opens the saved location even after a rename', async () => {
  await openLocations();
  await renameLocation('Denver, CO', 'Home');
  await pressControl('Add location');

  await addCity('denver', 'Denver, Colorado, saved');

  expect(getHomeTitle('Home')).toBeOnTheScreen();
  await openTab('Locations');
  expect(screen.getByText('3 of 10 saved')).toBeOnTheScreen();
});

test('a double tap saves once', async () => {
  const device = await openSearch();
  device.providers.setLatency(500, 'points');
  await typeQuery('Boise');
  const result = screen.getByRole('button', {name: BOISE});

  await fireEvent.press(result);
  await fireEvent.press(result);
  await advanceTimers(600);

  await openTab('Locations');
  expect(listCardNames()).toEqual([...INITIAL_NAMES, 'Boise, ID']);
});

test('a place outside coverage is rejected and not saved', async () => {
  const device = await openSearch();
  device.providers.setFault('points', '404');

  await addCity('Boise', BOISE);

  expect(screen.getByText('Not covered: US locations only')).toBeOnTheScreen();
  await pressControl('Cancel');
  expect(listCardNames()).toEqual(INITIAL_NAMES);
});

test('a place that is chosen offline is saved, and gets its forecast after reconnection', async () => {
  const device = await openSearch();
  await changeDevice(() => device.setOnline(false));
  await addCity('Boise', BOISE);
  await advanceTimers(1000);
  await advanceTimers(5000);

  await changeDevice(() => device.setOnline(true));

  expect(getHomeTitle('Boise, ID')).toBeOnTheScreen();
  expect(countForecastDays()).toBe(7);
});

test('a slow coverage check delays Home by 1 s at most', async () => {
  const device = await openSearch();
  device.providers.setLatency(8000, 'points');

  await addCity('Boise', BOISE);
  await advanceTimers(1000);

  expect(getHomeTitle('Boise, ID')).toBeOnTheScreen();
});

describe('a late coverage response', () => {
  beforeEach(async () => {
    const device = await openSearch();
    device.providers.setLatency(500, 'points');
    await addCity('Boise', BOISE);
  });

  test('saves nothing after Cancel', async () => {
    await pressControl('Cancel');
    await advanceTimers(2000);

    expect(listCardNames()).toEqual(INITIAL_NAMES);
  });

  test('saves nothing after the query has changed', async () => {
    await typeQuery('Bois');
    await advanceTimers(2000);

    await pressControl('Cancel');
    expect(listCardNames()).toEqual(INITIAL_NAMES);
  });

  test('is superseded by another choice', async () => {
    await pressControl('Boise City, Oklahoma');
    await advanceTimers(2000);

    await openTab('Locations');
    expect(listCardNames()).toEqual([...INITIAL_NAMES, 'Boise City, OK']);
  });
});

describe('prefetch', () => {
  test('only the top result at a pause in typing is looked up', async () => {
    const device = await openSearch();

    for (const query of ['b', 'bo', 'boi', 'boise']) {
      await typeQuery(query);
      await advanceTimers(200);
    }
    await advanceTimers(300);

    expect(listRequestUrls(device, 'points')).toEqual(['https://api.weather.gov/points/43.6135,-116.2034']);
  });

  test('the forecast of the top result is one round trip from the tap', async () => {
    const device = await openSearch();
    device.providers.setLatency(500);
    await typeQuery('Boise');
    await advanceTimers(1000);

    await pressControl(BOISE);
    await advanceTimers(510);

    expect(getHomeTitle('Boise, ID')).toBeOnTheScreen();
    expect(countForecastDays()).toBe(7);
  });
});

test('at the limit, a search that is opened from Home explains it and disables new results', async () => {
  const device = await createDevice('location-limit');
  device.position.coordinates = 'disabled';
  await renderApp(device);
  await chooseLocation('Current location');
  await pressControl('Search a city');

  await typeQuery('Boise');

  expect(screen.getByText(/^You can save up to 10 locations/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: BOISE})).toBeDisabled();
});
