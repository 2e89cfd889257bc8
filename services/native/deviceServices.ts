import AsyncStorage from '@react-native-async-storage/async-storage';
import type {AxiosInstance} from 'axios';
import Constants from 'expo-constants';
import {Platform} from 'react-native';
import {z} from 'zod';

import type {DeviceServices} from 'services/deviceServices';
import {createNativeClock} from 'services/native/clock';
import {createNativeConnectivity} from 'services/native/connectivity';
import {GoogleMapView} from 'services/native/GoogleMapView';
import {createNativeImageFileStore} from 'services/native/imageFileStore';
import {nativeLifecycle} from 'services/native/lifecycle';
import {NativeTimePicker} from 'services/native/NativeTimePicker';
import {createNativeNotificationScheduler} from 'services/native/notificationScheduler';
import {nativePosition} from 'services/native/position';
import {nativePushSource} from 'services/native/pushSource';
import {nativeSystem} from 'services/native/system';
import type {NativeViews} from 'services/nativeViews';
import {createRelayGateway} from 'services/relayGateway';

/** The values that app.config.ts embeds in the build. */
const appConfigSchema = z.object({
  name: z.string(),
  version: z.string(),
  /** The platforms for which the build has a Google Maps key. */
  extra: z.object({mapPlatforms: z.array(z.string())}),
});

function getAppConfig(): z.infer<typeof appConfigSchema> {
  return appConfigSchema.parse(Constants.expoConfig);
}

export function createRequestHeaders(): Record<string, string> {
  const {name, version} = getAppConfig();
  const contact = process.env.EXPO_PUBLIC_CONTACT;
  return {
    // The weather service refuses a request without this header.
    'User-Agent': contact ? `${name}/${version} (${contact})` : `${name}/${version}`,
    // A URL can contain the current position, which must not reach the system's HTTP disk cache.
    'Cache-Control': 'no-store',
  };
}

export function createNativeServices(httpClient: AxiosInstance): DeviceServices {
  const relayUrl = process.env.EXPO_PUBLIC_RELAY_URL;
  return {
    appVersion: getAppConfig().version,
    httpClient,
    keyValueStore: AsyncStorage,
    clock: createNativeClock(nativeLifecycle),
    lifecycle: nativeLifecycle,
    connectivity: createNativeConnectivity(),
    position: nativePosition,
    system: nativeSystem,
    notifications: createNativeNotificationScheduler(),
    pushGateway: relayUrl ? createRelayGateway({httpClient, relayUrl, pushSource: nativePushSource}) : null,
    imageFiles: createNativeImageFileStore(),
  };
}

export function createNativeViews(): NativeViews {
  const hasMapKey = getAppConfig().extra.mapPlatforms.includes(Platform.OS);
  return {MapView: hasMapKey ? GoogleMapView : null, TimePicker: NativeTimePicker};
}
