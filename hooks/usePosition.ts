import {useStore} from 'zustand';

import {useRuntime} from 'hooks/useRuntime';
import {requestPosition} from 'network/queries/position';
import type {PositionStatus} from 'runtime';

export function usePositionStatus(): PositionStatus {
  return useStore(useRuntime().position, ({status}) => status);
}

export function useHasPositionPermission(): boolean {
  return useStore(useRuntime().position, ({status}) => status !== 'denied' && status !== 'undetermined');
}

export function useRequestPosition(): () => Promise<{isGranted: boolean}> {
  const runtime = useRuntime();
  return () => requestPosition(runtime);
}

/** Returns the action that can grant the permission: the prompt, or the system settings once it is denied. */
export function useGrantPositionAction(): {label: string; onPress: () => void} {
  const {system} = useRuntime().services;
  const requestPosition = useRequestPosition();
  return usePositionStatus() === 'denied'
    ? {label: 'Allow location in Settings', onPress: system.openSettings}
    : {label: 'Use my location', onPress: () => void requestPosition()};
}
