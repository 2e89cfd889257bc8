import {Platform} from 'react-native';

import {createNativeServices, createNativeViews, createRequestHeaders} from 'services/native/deviceServices';
import {createStubClient} from 'tests/support/stubClient';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));
jest.mock('expo-constants', () => ({
  expoConfig: {name: 'Fairvane', version: '1.2.3', extra: {mapPlatforms: ['android']}},
}));
jest.mock('services/native/GoogleMapView', () => ({GoogleMapView: 'GoogleMapView'}));
jest.mock('services/native/notificationScheduler', () => ({createNativeNotificationScheduler: jest.fn()}));
jest.mock('services/native/pushSource', () => ({nativePushSource: {}}));

test.each([
  ['', 'Fairvane/1.2.3'],
  ['weather@example.com', 'Fairvane/1.2.3 (weather@example.com)'],
])('with the contact "%s" the headers name %s and forbid caching', (contact, expectedUserAgent) => {
  process.env.EXPO_PUBLIC_CONTACT = contact;

  expect(createRequestHeaders()).toEqual({'User-Agent': expectedUserAgent, 'Cache-Control': 'no-store'});
});

test('an empty relay address gives no push gateway', () => {
  process.env.EXPO_PUBLIC_RELAY_URL = '';

  expect(createNativeServices(createStubClient(() => ({})).client).pushGateway).toBeNull();
});

test('the push gateway uses the relay address', async () => {
  process.env.EXPO_PUBLIC_RELAY_URL = 'https://relay.example';
  const {client, requests} = createStubClient(() => ({}));

  await createNativeServices(client).pushGateway.checkHealth();

  expect(requests[0].url).toBe('https://relay.example/health');
});

test.each([
  ['android', 'GoogleMapView'],
  ['ios', null],
])('with a map key for Android only, the map view on %s is %s', (platform, expectedView) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeViews().MapView).toBe(expectedView);
});
