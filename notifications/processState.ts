import {Mutex} from 'async-mutex';
import {createStore, type StoreApi} from 'zustand/vanilla';

import type {Runtime} from 'runtime';
import type {NotificationPermissions} from 'services/notificationScheduler';

interface ProcessState {
  /** Null until the permissions have been read. */
  permissions: StoreApi<NotificationPermissions | null>;
  /** True when the last attempt to schedule the briefings failed. */
  hasScheduleFailed: StoreApi<boolean>;
  /** Serializes the relay sync and the local check, so that an older request never overwrites a newer one. */
  deliveryMutex: Mutex;
  /** Held from the lookup of an alert in the notified records until it has been displayed and recorded. */
  recordMutex: Mutex;
  /** Serializes changes to the scheduled notifications and to the registration of the background task. */
  scheduleMutex: Mutex;
}

const states = new WeakMap<Runtime, ProcessState>();

/** Returns the in-memory state that the screens and the background task of one process share. */
export function getProcessState(runtime: Runtime): ProcessState {
  const state = states.get(runtime) ?? {
    permissions: createStore<NotificationPermissions | null>(() => null),
    hasScheduleFailed: createStore<boolean>(() => false),
    deliveryMutex: new Mutex(),
    recordMutex: new Mutex(),
    scheduleMutex: new Mutex(),
  };
  states.set(runtime, state);
  return state;
}
