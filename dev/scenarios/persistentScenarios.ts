import AsyncStorage from '@react-native-async-storage/async-storage';

import type {FakeDevice} from 'dev/device/fakeDevice';
import type {Scenario} from 'dev/scenarios/setUp';
import {createHttpClient} from 'network/httpClient';
import {createNativeConnectivity} from 'services/native/connectivity';
import {nativeLifecycle} from 'services/native/lifecycle';
import {nativePosition} from 'services/native/position';

/** Keeps the device's storage across reloads. Each scenario has its own `key`, so sample data never appears as live. */
async function persistStorage({keyValueStore}: FakeDevice, key: string): Promise<void> {
  keyValueStore.entries = new Map(JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as [string, string][]);
  keyValueStore.onChange = () => void AsyncStorage.setItem(key, JSON.stringify([...keyValueStore.entries]));
}

function connectRealServices(device: FakeDevice): void {
  const connectivity = createNativeConnectivity();
  connectivity.subscribe(() => device.setOnline(connectivity.isOnline()));
  nativeLifecycle.subscribe(() => device.setForeground(nativeLifecycle.isForeground()));
  Object.assign(device.position, nativePosition);
  device.httpClient = createHttpClient();
  device.pushGateway = null;
}

/** These use the real clock, and start from the first run while their storage is empty. */
export const PERSISTENT_SCENARIOS = {
  sandbox: {
    description: 'Sample weather anywhere in the US. Your changes are kept.',
    setUp: async device => {
      device.providers.setWeather('mixed');
      await persistStorage(device, 'preview/sandbox');
    },
  },
  live: {
    description: 'The real providers and your real position. Your changes are kept.',
    setUp: async device => {
      connectRealServices(device);
      await persistStorage(device, 'preview/live');
    },
  },
} satisfies Record<string, Scenario>;
