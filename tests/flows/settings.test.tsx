import {screen} from '@testing-library/react-native';

import {getCard} from 'tests/support/locationActions';
import {closeApp, createDevice, renderApp} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';

let device;

beforeEach(async () => {
  device = {...(await createDevice()), appVersion: '2.3.4'};
  device.providers.setObservation({tempF: 68, windMph: 10});
  await renderApp(device);
  await pressControl('Settings');
});

test.each([
  ['Celsius', /^20 degrees, /],
  ['Kilometers per hour', /16 kilometers per hour/],
  ['Hectopascals', /\d+ hectopascals/],
])('%s applies to Home at once', async (unitLabel, expectedLabel) => {
  await pressControl(unitLabel, 'radio');

  expect(screen.getByLabelText(expectedLabel, {includeHiddenElements: true})).toBeOnTheScreen();
});

test('a unit is kept after a restart, and applies to Locations', async () => {
  await pressControl('Celsius', 'radio');
  await closeApp();

  await renderApp(device);

  await openTab('Locations');
  expect(getCard('Denver, CO')).toHaveAccessibleName(/^Denver, CO, 20 degrees/);
});

test('a data source links to its site', async () => {
  await pressControl(/^Open-Meteo/, 'link');

  expect(device.system.calls.getState()).toContainEqual({name: 'openUrl', argument: 'https://open-meteo.com/'});
});

test('the version is that of the build', () => {
  expect(screen.getByText('Fairvane 2.3.4')).toBeOnTheScreen();
});

test('the privacy statement names each stored field of the current area', async () => {
  await pressControl('Privacy statement');

  const [currentLocation] = JSON.parse(device.keyValueStore.entries.get('locations')).data;
  expect(Object.keys(currentLocation.area).sort()).toEqual(['nearestTown', 'officeId', 'timeZone', 'zones']);
  expect(
    screen.getByText(/the nearest town, the zone and county codes, the forecast office, the time zone/),
  ).toBeOnTheScreen();
});

test('a package on the Licenses screen opens its license text', async () => {
  await pressControl('Licenses');

  await pressControl('@babel/runtime, MIT');

  expect(screen.getByText(/^Permission is hereby granted, free of charge/)).toBeOnTheScreen();
});
