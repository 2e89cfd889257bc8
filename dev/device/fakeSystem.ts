import {createStore, type StoreApi} from 'zustand/vanilla';

import type {SystemActions} from 'services/deviceServices';

interface SystemCall {
  name: keyof SystemActions;
  argument?: string;
}

export interface FakeSystem extends SystemActions {
  /** Oldest first. */
  calls: StoreApi<SystemCall[]>;
}

export function createFakeSystem(): FakeSystem {
  const calls = createStore<SystemCall[]>(() => []);

  function recordCall(name: SystemCall['name'], argument?: string): void {
    calls.setState(previousCalls => [...previousCalls, {name, argument}], true);
  }

  return {
    calls,
    openSettings: () => recordCall('openSettings'),
    openUrl: url => recordCall('openUrl', url),
    shareText: text => recordCall('shareText', text),
    playHaptic: kind => recordCall('playHaptic', kind),
    hideSplashScreen: () => recordCall('hideSplashScreen'),
  };
}
