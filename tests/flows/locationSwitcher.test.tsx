import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {listCardNames} from 'tests/support/locationActions';
import {advanceTimers, closeApp, createDevice, renderApp, renderScenario} from 'tests/support/renderApp';
import {chooseLocation, pressControl} from 'tests/support/userActions';

async function swipeHome(motion) {
  const events = [{state: State.BEGAN}, {state: State.ACTIVE}, motion, {...motion, state: State.END}];
  await act(async () => fireGestureHandler(getByGestureTestId('location-swipe'), events));
  await advanceTimers(500);
}

function getSwitcher() {
  return screen.getByRole('button', {name: /change location/});
}

test.each([
  ['a long swipe left', {translationX: -250, velocityX: 0}, /^Tulsa/],
  ['a flick left', {translationX: -40, velocityX: -900}, /^Tulsa/],
  ['a very fast flick left', {translationX: -250, velocityX: -9000}, /^Tulsa/],
  ['a long swipe right', {translationX: 250, velocityX: 0}, /^Current location/],
  ['a short drag', {translationX: -40, velocityX: 0}, /^Denver/],
])('from Denver, %s %j shows %s', async (_, motion, expectedName) => {
  await renderScenario('fair');

  await swipeHome(motion);

  expect(getSwitcher()).toHaveAccessibleName(expectedName);
});

test('the dropdown leads to Locations', async () => {
  await renderScenario('overcast');
  await pressControl(/change location/);

  await pressControl('Add or edit locations');

  expect(listCardNames()).toEqual(['Current location']);
});

test('the selection survives a restart', async () => {
  const device = await renderScenario('fair');
  await chooseLocation('Fairbanks, AK');
  await closeApp();

  await renderApp(device);

  expect(getSwitcher()).toHaveAccessibleName(/^Fairbanks/);
});

test("a late response for the previous location does not appear under the next one's name", async () => {
  const device = await createDevice('mixed');
  device.providers.setLatency(3000);
  await renderApp(device);
  device.providers.setLatency(0);
  await chooseLocation('Fairbanks, AK');

  await advanceTimers(10_000);

  expect(screen.getByLabelText(/^20 degrees, Light Snow/)).toBeOnTheScreen();
  expect(screen.queryAllByText(/Thunderstorm/)).toEqual([]);
});
