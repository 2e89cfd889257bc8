import {fireEvent, screen} from '@testing-library/react-native';

import 'tests/support/ignoreSortablesWarnings';
import {flushUpdates, renderScenario} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';

const SEARCH_FIELD_LABEL = 'Search for a location';

export async function openLocations(scenarioName = 'fair') {
  const device = await renderScenario(scenarioName);
  await openTab('Locations');
  return device;
}

/** Opens Add Location from Locations and clears the request log. */
export async function openSearch(scenarioName = 'fair') {
  const device = await openLocations(scenarioName);
  await pressControl('Add location');
  device.providers.requests.length = 0;
  return device;
}

export async function typeQuery(query) {
  await fireEvent.changeText(screen.getByLabelText(SEARCH_FIELD_LABEL), query);
  await flushUpdates();
}

export async function submitQuery(query) {
  await typeQuery(query);
  await fireEvent(screen.getByLabelText(SEARCH_FIELD_LABEL), 'submitEditing');
  await flushUpdates();
}

export async function addCity(query, resultLabel) {
  await typeQuery(query);
  await pressControl(resultLabel);
}

export async function pressMenuAction(locationName, actionLabel) {
  await pressControl(`Options for ${locationName}`);
  await pressControl(actionLabel);
}

export async function renameLocation(locationName, newName) {
  await pressMenuAction(locationName, 'Rename');
  await fireEvent.changeText(screen.getByLabelText('Name'), newName);
  await pressControl('Save');
}

export async function deleteLocation(locationName) {
  await pressMenuAction(locationName, 'Delete');
  await pressControl('Delete location');
}

/** Testing Library finds no switch by role on the Android preset. */
export async function monitorLocation(locationName) {
  await fireEvent(screen.getByLabelText(`Monitor alerts for ${locationName}`), 'valueChange', true);
  await flushUpdates();
}

/** Returns the names on the Locations screen, from the top. */
export function listCardNames() {
  return screen
    .getAllByRole('button', {name: /^Options for /})
    .map(button => button.props.accessibilityLabel.replace('Options for ', ''));
}

export function getCard(locationName) {
  return screen.getByRole('button', {name: new RegExp(`^${locationName}, `)});
}

export function getHomeTitle(locationName) {
  return screen.getByRole('button', {name: `${locationName}, change location`});
}
