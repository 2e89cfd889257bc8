import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushUpdates} from 'tests/support/renderApp';

export async function pressControl(name, role = 'button') {
  await fireEvent.press(screen.getByRole(role, {name}));
  await flushUpdates();
}

export async function openTab(name) {
  await fireEvent.press(screen.getByTestId(`tab-${name}`));
  await flushUpdates();
}

export async function pullToRefresh(testId = 'home-scroll-view') {
  await act(async () => screen.getByTestId(testId).props.refreshControl.props.refresh());
  await flushUpdates();
}

/** Changes the location through the dropdown. */
export async function chooseLocation(name) {
  await pressControl(/change location/);
  await pressControl(name, 'radio');
}
