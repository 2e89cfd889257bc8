import {AppState} from 'react-native';

import type {Lifecycle} from 'services/deviceServices';

export const nativeLifecycle: Lifecycle = {
  // iOS reports `inactive` under a permission prompt or Control Center, while the app is still on screen.
  isForeground: () => AppState.currentState !== 'background',
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
