import {screen} from '@testing-library/react-native';

import {getOverlayUri, getTimestampText, performMapGesture} from 'tests/support/radarScreen';
import {advanceTimers, renderScenario} from 'tests/support/renderApp';
import {listRequestParameters} from 'tests/support/requestLog';
import {openTab, pressControl} from 'tests/support/userActions';

function getRequestedMetersPerPixel(device) {
  const {bbox, width} = listRequestParameters(device, 'radarImage').at(-1);
  const [minX, , maxX] = bbox.split(',');
  return Math.round((maxX - minX) / width);
}

test('check 10: the frames animate, one every 500 ms, and repeat', async () => {
  await renderScenario('severe-storms');
  await openTab('Radar');

  const frames = [];
  for (let step = 0; step <= 12; step++) {
    frames.push({timestamp: getTimestampText(), uri: getOverlayUri()});
    await advanceTimers(500);
  }

  expect([0, 1, 12].map(step => frames[step].timestamp)).toEqual(['1:38 PM', '12:44 PM', '1:38 PM']);
  expect(new Set(frames.map(({uri}) => uri)).size).toBe(12);
});

test.each([
  ['in loads sharper frames', 2, 611],
  ['out stops at zoom 3', 0.001, 19_568],
])('check 10: a pinch that zooms %s', async (_, scale, expectedMetersPerPixel) => {
  const device = await renderScenario('severe-storms');
  await openTab('Radar');
  expect(getRequestedMetersPerPixel(device)).toBe(1223);

  await performMapGesture('pinch', {scale, focalX: 160, focalY: 256});

  expect(getRequestedMetersPerPixel(device)).toBeCloseTo(expectedMetersPerPixel, -2);
});

test('check 10: an image failure shows "Radar unavailable", and Retry loads the loop', async () => {
  const device = await renderScenario('radar-failure');
  await openTab('Radar');
  await advanceTimers(2000);
  expect(screen.getByRole('heading', {name: 'Radar unavailable'})).toBeOnTheScreen();
  expect(getOverlayUri()).toBeUndefined();

  device.providers.setFault('radarImage', null);
  await pressControl('Retry');

  expect(screen.queryByText('Radar unavailable')).not.toBeOnTheScreen();
  expect(getOverlayUri()).toMatch(/^data:image\/png/);
});
