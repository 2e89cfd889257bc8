import type {AxiosInstance} from 'axios';

import type {ImageFileStore} from 'services/imageFileStore';
import type {NotificationScheduler} from 'services/notificationScheduler';
import type {PushGateway} from 'services/pushGateway';
import type {Coordinates} from 'types/location';

export type Unsubscribe = () => void;

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: readonly string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime: () => number;
  /** Returns the phone's IANA time zone. */
  getTimeZone: () => string;
  is24Hour: () => boolean;
  /** Calls `listener` whenever the minute may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Lifecycle {
  isForeground: () => boolean;
  /** Calls `listener` whenever `isForeground` may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Connectivity {
  isOnline: () => boolean;
  /** Calls `listener` whenever `isOnline` may have changed. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export interface Position {
  coordinates: Coordinates;
  /** The radius of uncertainty. It is several kilometers when the user allows only an approximate location. */
  errorKm: number;
}

export interface PositionProvider {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Rejects when location services are off. The caller applies the timeout. */
  getPosition: () => Promise<Position>;
}

export interface SystemActions {
  /** Opens the app's page in the system settings. */
  openSettings: () => void;
  openUrl: (url: string) => void;
  shareText: (text: string) => void;
  playHaptic: (kind: 'selection' | 'success' | 'warning') => void;
  hideSplashScreen: () => void;
}

/** Everything that differs between a phone and a fake. The entry point creates it. */
export interface DeviceServices {
  appVersion: string;
  httpClient: AxiosInstance;
  keyValueStore: KeyValueStore;
  clock: Clock;
  lifecycle: Lifecycle;
  connectivity: Connectivity;
  position: PositionProvider;
  system: SystemActions;
  notifications: NotificationScheduler;
  /** Null in a build without a relay address. */
  pushGateway: PushGateway | null;
  imageFiles: ImageFileStore;
}
