import {createStore} from 'zustand/vanilla';

import {createFakeClock, type FakeClock} from 'dev/device/fakeClock';
import {createFakeKeyValueStore, type FakeKeyValueStore} from 'dev/device/fakeKeyValueStore';
import {createFakePosition, type FakePosition} from 'dev/device/fakePosition';
import {createFakeSystem, type FakeSystem} from 'dev/device/fakeSystem';
import {
  createFakeNotificationServices,
  type FakeNotificationServices,
} from 'dev/notifications/fakeNotificationServices';
import {createFakeProviders, type FakeProviders} from 'dev/providers/fakeProviders';
import {createFakeImageFileStore, type FakeImageFileStore} from 'dev/radar/fakeImageFileStore';
import {createHttpClient} from 'network/httpClient';
import type {DeviceServices} from 'services/deviceServices';

import {version as appVersion} from '../../package.json';

interface FakeControls extends FakeNotificationServices {
  clock: FakeClock;
  keyValueStore: FakeKeyValueStore;
  position: FakePosition;
  system: FakeSystem;
  imageFiles: FakeImageFileStore;
  /** The servers behind `httpClient`. */
  providers: FakeProviders;
  setOnline: (isOnline: boolean) => void;
  setForeground: (isForeground: boolean) => void;
}

/** The services of a simulated phone, with the controls that scenarios and tests use. */
export type FakeDevice = DeviceServices & FakeControls;

export function createFakeDevice(getSystemTime: () => number = Date.now): FakeDevice {
  const clock = createFakeClock(getSystemTime);
  const isOnline = createStore(() => true);
  const isForeground = createStore(() => true);
  const connectivity = {isOnline: isOnline.getState, subscribe: isOnline.subscribe};
  const lifecycle = {isForeground: isForeground.getState, subscribe: isForeground.subscribe};
  const providers = createFakeProviders({getTime: clock.getTime, isOnline: isOnline.getState});
  return {
    appVersion,
    clock,
    connectivity,
    lifecycle,
    providers,
    httpClient: createHttpClient({adapter: providers.adapter}),
    keyValueStore: createFakeKeyValueStore(),
    position: createFakePosition(),
    system: createFakeSystem(),
    imageFiles: createFakeImageFileStore(),
    ...createFakeNotificationServices({clock, lifecycle, connectivity}),
    setOnline: value => isOnline.setState(value),
    setForeground: value => isForeground.setState(value),
  };
}
