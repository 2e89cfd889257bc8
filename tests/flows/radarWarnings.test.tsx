import {screen} from '@testing-library/react-native';

import {tornadoWarning} from 'dev/providers/alerts/templates';
import {openRadarWithMockMap, performMapGesture} from 'tests/support/radarScreen';
import {advanceClock, advanceTimers, changeDevice, renderScenario} from 'tests/support/renderApp';
import {openTab, pressControl} from 'tests/support/userActions';
import {MINUTE_MS} from 'utils/time';

test('a tap inside a polygon opens its alert', async () => {
  await renderScenario('severe-storms');
  await openTab('Radar');

  await performMapGesture('tap', {x: 160, y: 256});

  expect(screen.getByText(/^Severe Thunderstorm Warning issued .* by NWS Tulsa OK$/)).toBeOnTheScreen();
});

test('pressing a polygon in another county opens its alert', async () => {
  const {getMapProps} = await openRadarWithMockMap();
  // The id of a fake alert contains the FIPS code of its county.
  const oklahomaCityPolygon = getMapProps().polygons.findLast(({id}) => id.includes('.40109'));

  await changeDevice(oklahomaCityPolygon.onPress);

  expect(screen.getByText(/^Flash Flood Warning issued .* by NWS Oklahoma City OK$/)).toBeOnTheScreen();
});

test('pressing the marker opens the warning below it', async () => {
  const {getMapProps} = await openRadarWithMockMap();

  await changeDevice(getMapProps().marker.onPress);

  expect(screen.getByText(/^Severe Thunderstorm Warning issued .* by NWS Tulsa OK$/)).toBeOnTheScreen();
});

test('a warning can be opened from the summary, without the map', async () => {
  await openRadarWithMockMap();

  await pressControl(/^\d+ warnings in view$/);
  await pressControl(/^Severe Thunderstorm Warning, Covers this location, Until/);

  expect(screen.getByText(/^Severe Thunderstorm Warning issued .* by NWS Tulsa OK$/)).toBeOnTheScreen();
});

test('the summary describes the echoes near the location', async () => {
  await openRadarWithMockMap();

  await pressControl('Radar summary');

  expect(screen.getByLabelText(/Heavy precipitation \d+ miles to the west/)).toBeOnTheScreen();
  expect(screen.getByText('Radar image from 1:38 PM')).toBeOnTheScreen();
});

test('a failed summary does not read as dry weather', async () => {
  await openRadarWithMockMap('radar-failure');

  await pressControl('Radar summary');
  await advanceTimers(2000);

  expect(screen.getByRole('button', {name: 'Retry radar summary'})).toBeOnTheScreen();
  expect(screen.queryByText(/no precipitation/)).not.toBeOnTheScreen();
});

test('a new warning appears within a minute', async () => {
  const {device} = await openRadarWithMockMap('fair');
  expect(screen.queryByText(/warning/i)).not.toBeOnTheScreen();

  device.providers.setAlerts([tornadoWarning]);
  await advanceClock(device, MINUTE_MS);

  expect(screen.getByRole('button', {name: '1 warning in view'})).toBeOnTheScreen();
});

test('cancelled warnings disappear within a minute', async () => {
  const {device, getMapProps} = await openRadarWithMockMap();

  device.providers.setAlerts([]);
  await advanceClock(device, MINUTE_MS);

  expect(getMapProps().polygons).toEqual([]);
});

test('when the request fails, the map says so and keeps the warnings of the location', async () => {
  await openRadarWithMockMap('radar-warnings-failure');
  await advanceTimers(1000);

  await pressControl('Warnings unavailable');

  expect(screen.getByText('Warnings can’t be checked. Some may be missing from the map.')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: /^Severe Thunderstorm Warning, Covers this location/})).toBeOnTheScreen();
});

test('Retry requests the warnings again', async () => {
  const {device} = await openRadarWithMockMap('radar-warnings-failure');
  await advanceTimers(1000);
  await pressControl('Warnings unavailable');

  device.providers.setFault('areaAlerts', null);
  await pressControl('Retry');

  expect(screen.getByRole('button', {name: /^Severe Thunderstorm Warning, Oklahoma, OK/})).toBeOnTheScreen();
  expect(screen.queryByText(/can’t be checked/)).not.toBeOnTheScreen();
});

test('a pending request does not look like an absence of warnings', async () => {
  await openRadarWithMockMap('loading');

  expect(screen.getByRole('button', {name: 'Checking warnings…'})).toBeOnTheScreen();
});
