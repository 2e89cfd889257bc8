import AsyncStorage from '@react-native-async-storage/async-storage';

import type {FakeDevice} from 'dev/device/fakeDevice';
import type {Scenario} from 'dev/scenarios/setUp';
import {createHttpClient} from 'network/httpClient';
import type {PermissionStatus} from 'services/deviceServices';
import {createNativeConnectivity} from 'services/native/connectivity';
import {nativeLifecycle} from 'services/native/lifecycle';
import {nativePosition} from 'services/native/position';

interface SavedDevice {
  entries: [string, string][];
  positionPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
}

/** Keeps storage and permissions across reloads. Each scenario has its own `key`, so sample data never appears as live. */
async function persistDevice({keyValueStore, position, notifications}: FakeDevice, key: string): Promise<void> {
  const savedText = await AsyncStorage.getItem(key);
  if (savedText) {
    const savedDevice = JSON.parse(savedText) as SavedDevice;
    keyValueStore.entries = new Map(savedDevice.entries);
    position.permission = savedDevice.positionPermission;
    notifications.permissions.status = savedDevice.notificationPermission;
  }
  keyValueStore.onChange = () => {
    const savedDevice: SavedDevice = {
      entries: [...keyValueStore.entries],
      positionPermission: position.permission,
      notificationPermission: notifications.permissions.status,
    };
    void AsyncStorage.setItem(key, JSON.stringify(savedDevice));
  };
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
      await persistDevice(device, 'preview/sandbox');
    },
  },
  live: {
    description: 'The real providers and your real position. Your changes are kept.',
    setUp: async device => {
      connectRealServices(device);
      await persistDevice(device, 'preview/live');
    },
  },
} satisfies Record<string, Scenario>;
