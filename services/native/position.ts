import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type {PositionProvider} from 'services/deviceServices';
import {toPermissionStatus} from 'services/native/permissionStatus';
import {MINUTE_MS} from 'utils/time';

/** A fix of at most this age and error, in meters, is used instead of a new one. */
const RECENT_FIX = {maxAge: MINUTE_MS, requiredAccuracy: 250};

export const nativePosition: PositionProvider = {
  getPermission: async () => toPermissionStatus(await getForegroundPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await requestForegroundPermissionsAsync()),
  getPosition: async () => {
    const {coords} =
      (await getLastKnownPositionAsync(RECENT_FIX)) ??
      // Android's settings dialog would send the app to the background, and each return reads the position again.
      (await getCurrentPositionAsync({accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false}));
    const errorM = coords.accuracy ?? Infinity;
    return {coordinates: {lat: coords.latitude, lon: coords.longitude}, errorKm: errorM / 1000};
  },
};
