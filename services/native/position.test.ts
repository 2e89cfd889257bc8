import * as Location from 'expo-location';

import {nativePosition} from 'services/native/position';

jest.mock('expo-location');

test.each([
  [{granted: true, canAskAgain: true}, 'granted'],
  [{granted: false, canAskAgain: true}, 'undetermined'],
  [{granted: false, canAskAgain: false}, 'denied'],
])('the permission %j is "%s"', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativePosition.getPermission()).toBe(expected);
});

test.each([
  ['a recent fix is used', {coords: {latitude: 1, longitude: 2}}, {lat: 1, lon: 2}],
  ['without a recent fix a new one is awaited', null, {lat: 3, lon: 4}],
])('%s', async (_, lastKnownPosition, expected) => {
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnownPosition);
  Location.getCurrentPositionAsync.mockResolvedValue({coords: {latitude: 3, longitude: 4}});

  expect((await nativePosition.getPosition()).coordinates).toEqual(expected);
});

test('the accuracy in meters becomes the error in kilometers', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({coords: {latitude: 1, longitude: 2, accuracy: 2000}});

  expect((await nativePosition.getPosition()).errorKm).toBe(2);
});
