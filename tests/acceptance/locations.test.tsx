import {screen} from '@testing-library/react-native';

import {addCity, getHomeTitle, listCardNames, openLocations} from 'tests/support/locationActions';
import {renderScenario} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';

test('check 1: after granting location on a fresh install, "Current location" is the only entry', async () => {
  await renderScenario('first-run');
  await pressControl('Use my location');

  await openTab('Locations');

  expect(listCardNames()).toEqual(['Current location']);
});

test('check 2: with location denied, searching "Denver" saves it and loads Home for it', async () => {
  await renderScenario('permission-denied');
  await pressControl('Use my location');

  await addCity('Denver', 'Denver, Colorado');

  expect(getHomeTitle('Denver, CO')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', {name: /high \d+ degrees/})).toHaveLength(7);
  await openTab('Locations');
  expect(listCardNames()).toEqual(['Current location', 'Denver, CO']);
});

test('check 11: with 10 saved locations, Add is disabled and a message explains the limit', async () => {
  await openLocations('location-limit');

  expect(screen.getByText('10 of 10 saved')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Add location'})).toBeDisabled();
  expect(screen.getByText('You can save up to 10 locations. Delete one to add another.')).toBeOnTheScreen();
});
