import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';

import type {Connectivity} from 'services/deviceServices';

export function createNativeConnectivity(): Connectivity {
  const isOnline = createStore(() => true);
  // By default NetInfo polls a Google server to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  NetInfo.addEventListener(state => isOnline.setState(state.isConnected !== false));
  return {isOnline: isOnline.getState, subscribe: isOnline.subscribe};
}
