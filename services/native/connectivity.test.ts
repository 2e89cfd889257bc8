import NetInfo from '@react-native-community/netinfo';

import {createNativeConnectivity} from 'services/native/connectivity';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

test('no reachability server is contacted', () => {
  createNativeConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s', (isConnected, expected) => {
  const connectivity = createNativeConnectivity();

  NetInfo.addEventListener.mock.lastCall[0]({isConnected});

  expect(connectivity.isOnline()).toBe(expected);
});
