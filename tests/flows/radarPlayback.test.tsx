import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {Typography} from 'components/text';
import {getTimestampText, openRadarWithMockMap} from 'tests/support/radarScreen';
import {advanceClock, advanceTimers, changeDevice} from 'tests/support/renderApp';
import {listRequestParameters} from 'tests/support/requestLog';
import {chooseLocation, openTab, pressControl} from 'tests/support/userActions';
import {MINUTE_MS} from 'utils/time';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));
jest.mock('components/text/Typography', () => ({
  Typography: jest.fn(jest.requireActual('components/text/Typography').Typography),
}));

beforeEach(() => {
  useReducedMotion.mockReturnValue(false);
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
});

test('Pause holds the frame and Play continues from it', async () => {
  await openRadarWithMockMap();

  await pressControl('Pause');
  await advanceTimers(2000);
  expect(getTimestampText()).toBe('1:38 PM');

  await pressControl('Play');
  await advanceTimers(500);
  expect(getTimestampText()).toBe('12:44 PM');
});

test('dragging the scrubber pauses at the nearest frame', async () => {
  await openRadarWithMockMap();

  await fireEvent(screen.getByTestId('radar-slider', {includeHiddenElements: true}), 'valueChange', 0.49);
  await advanceTimers(2000);

  expect(getTimestampText()).toBe('1:10 PM');
});

test.each([
  ['reduced motion', () => useReducedMotion.mockReturnValue(true)],
  ['a screen reader', () => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)],
])('with %s the loop starts paused at the newest frame', async (_, enableSetting) => {
  enableSetting();
  await openRadarWithMockMap();

  await advanceTimers(2000);

  expect(screen.getByRole('button', {name: 'Play'})).toBeOnTheScreen();
  expect(getTimestampText()).toBe('1:38 PM');
});

test('a screen reader steps through the frames and hears the time and age', async () => {
  await openRadarWithMockMap();
  const scrubber = screen.getByRole('adjustable', {name: 'Radar time'});

  await fireEvent(scrubber, 'accessibilityAction', {nativeEvent: {actionName: 'decrement'}});

  expect(scrubber).toHaveAccessibilityValue({text: '1:34 PM, 6 minutes ago'});
});

test('a frame change re-renders only the overlay and the controls', async () => {
  const {MapView, Overlay} = await openRadarWithMockMap();
  await advanceTimers(1000);
  [MapView, Overlay, Typography].forEach(component => component.mockClear());

  await advanceTimers(500);

  expect(MapView).not.toHaveBeenCalled();
  expect(Overlay).toHaveBeenCalledTimes(1);
  expect(Typography.mock.calls.map(([{children}]) => children)).toEqual(['12:54 PM', '46 min ago']);
});

test.each([
  ['on another tab', () => openTab('Home')],
  ['in the background', device => changeDevice(() => device.setForeground(false))],
])('%s the radar neither plays nor requests', async (_, hideScreen) => {
  const {device} = await openRadarWithMockMap();
  await hideScreen(device);
  device.providers.requests.length = 0;

  await advanceClock(device, 15 * MINUTE_MS);
  await advanceTimers(2000);

  expect(getTimestampText()).toBe('1:38 PM');
  expect(
    ['radarTimes', 'radarImage', 'areaAlerts'].flatMap(endpoint => listRequestParameters(device, endpoint)),
  ).toEqual([]);
});

test('a paused loop shows the newest frame on the next visit', async () => {
  await openRadarWithMockMap();
  await advanceTimers(500);
  await pressControl('Pause');

  await openTab('Home');
  await openTab('Radar');

  expect(getTimestampText()).toBe('1:38 PM');
});

test('choosing another location moves the map and uses its time zone', async () => {
  const {getMapProps, Overlay} = await openRadarWithMockMap();

  await chooseLocation(/Fairbanks/);

  expect(getMapProps().camera).toEqual({center: {lat: 64.8378, lon: -147.7164}, zoom: 7});
  expect(Overlay.mock.lastCall[0].bounds.west).toBeCloseTo(-150.47);
  expect(getTimestampText()).toBe('10:38 AM');
});
