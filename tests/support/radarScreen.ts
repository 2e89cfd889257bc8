import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {MAP_IDLE_DELAY_MS} from 'dev/radar/useMapGestures';
import {advanceTimers, createDevice, flushUpdates, renderApp} from 'tests/support/renderApp';
import {openTab} from 'tests/support/userActions';

/** Screen readers get the map and the timestamp through other elements. */
const INCLUDE_HIDDEN = {includeHiddenElements: true};

/** Opens Radar with a map that only records its props and those of its overlay. */
export async function openRadarWithMockMap(scenarioName = 'severe-storms') {
  const Overlay = jest.fn(() => null);
  const MapView = jest.fn(({renderOverlay}) => renderOverlay?.(Overlay));
  const device = await createDevice(scenarioName);
  await renderApp(device, {MapView});
  await openTab('Radar');
  return {device, MapView, Overlay, getMapProps: () => MapView.mock.lastCall[0]};
}

export function getTimestampText() {
  return screen.getByTestId('radar-timestamp', INCLUDE_HIDDEN).props.children;
}

/** Returns the URI of the image on the fake map, or undefined. */
export function getOverlayUri() {
  return screen.queryByTestId('map-overlay', INCLUDE_HIDDEN)?.props.src.uri;
}

/** Performs a gesture on the fake map and waits until the map has reported its new bounds. */
export async function performMapGesture(name, event) {
  const events = [
    {state: State.BEGAN},
    {state: State.ACTIVE, x: event.x, y: event.y},
    event,
    {...event, state: State.END},
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(`map-${name}`), events));
  await advanceTimers(MAP_IDLE_DELAY_MS);
  await flushUpdates();
}
