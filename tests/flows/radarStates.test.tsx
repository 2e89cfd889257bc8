import {screen} from '@testing-library/react-native';

import {getOverlayUri, getTimestampText, openRadarWithMockMap, performMapGesture} from 'tests/support/radarScreen';
import {advanceClock, advanceTimers, changeDevice, renderScenario, resumeApp} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';
import {MINUTE_MS} from 'utils/time';

async function openRadar(scenarioName = 'severe-storms') {
  const device = await renderScenario(scenarioName);
  await openTab('Radar');
  return device;
}

test.each([
  ['loading', 'Loading radar…'],
  ['offline-no-cache', 'You’re offline, so rain and snow can’t be shown.'],
  ['no-forecast', 'No radar for this location'],
  ['radar-no-map', 'No map in this version'],
  ['position-timeout', 'Finding your position…'],
  ['position-disabled', 'Can’t find your position'],
  ['outside-coverage', 'Not covered: US locations only'],
  ['permission-revoked', 'Choose a location'],
])('the scenario %s shows "%s"', async (scenarioName, expectedText) => {
  await openRadar(scenarioName);

  await advanceTimers(1000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('on Guam the image lies in the eastern hemisphere', async () => {
  const {Overlay} = await openRadarWithMockMap('radar-guam');

  expect(Overlay.mock.lastCall[0].bounds).toMatchObject({west: expect.closeTo(142.03), east: expect.closeTo(147.66)});
});

test('offline, the loop stays and its last image is named', async () => {
  const device = await openRadar();

  await changeDevice(() => device.setOnline(false));

  expect(screen.getByText('Offline — last image 1:38 PM')).toBeOnTheScreen();
  expect(getOverlayUri()).toBeDefined();
});

test('a reconnection loads the loop', async () => {
  const device = await openRadar('offline-no-cache');
  await advanceTimers(1000);

  await changeDevice(() => device.setOnline(true));

  expect(getTimestampText()).toBe('1:38 PM');
});

test('a failed refresh names the last image until Retry succeeds', async () => {
  const device = await openRadar();
  device.providers.setFault('radarTimes', 'timeout', 1);
  await advanceClock(device, 10 * MINUTE_MS);
  expect(screen.getByText('Radar unavailable — last image 1:38 PM')).toBeOnTheScreen();

  await pressControl('Retry');

  expect(screen.queryByText(/last image/)).not.toBeOnTheScreen();
  expect(getTimestampText()).toBe('1:48 PM');
});

test('a server that has stopped publishing is reported as delayed', async () => {
  const device = await openRadar();
  const response = await device.httpClient.get(
    device.providers.requests.find(({endpoint}) => endpoint === 'radarTimes').url,
  );
  device.httpClient.interceptors.response.use(other =>
    other.config.params?.request === 'GetCapabilities' ? response : other,
  );

  await advanceClock(device, 20 * MINUTE_MS);

  expect(screen.getByText('Radar is delayed — last image 1:38 PM')).toBeOnTheScreen();
});

test('after half an hour in the background, the old loop is labelled while the new one loads', async () => {
  const device = await openRadar();
  device.providers.setLatency(Infinity);

  await resumeApp(device, () => device.clock.advanceTime(30 * MINUTE_MS));

  expect(screen.getByText('Updating — last image 1:38 PM')).toBeOnTheScreen();
});

test('after an hour in the background, the old loop is never drawn', async () => {
  const {device, Overlay} = await openRadarWithMockMap();
  device.providers.setLatency(Infinity);

  await resumeApp(device, () => {
    device.clock.advanceTime(60 * MINUTE_MS);
    Overlay.mockClear();
  });

  expect(Overlay).not.toHaveBeenCalled();
  expect(screen.getByText('Loading radar…')).toBeOnTheScreen();
});

test('zoomed out over several regions, the map says which one it shows', async () => {
  await openRadar();

  await performMapGesture('pinch', {scale: 0.01, focalX: 160, focalY: 256});

  expect(screen.getByText('Only the mainland US radar is shown')).toBeOnTheScreen();
});

test.each(['Go back', 'Recenter map'])('after a pan out of coverage, "%s" restores the loop', async buttonName => {
  await openRadar();
  await performMapGesture('pan', {translationX: -6000});
  expect(screen.getByRole('heading', {name: 'No radar here'})).toBeOnTheScreen();

  await pressControl(buttonName);

  expect(getTimestampText()).toBe('1:38 PM');
});
