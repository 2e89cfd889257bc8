import {useCallback} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useRuntime} from 'hooks/useRuntime';
import {updateSettings} from 'storage/settings';
import type {Settings, Units} from 'types/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().storage.settings, settings => settings[key]);
}

export function useUnits(): Units {
  return useStore(
    useRuntime().storage.settings,
    useShallow(({tempUnit, windUnit, pressureUnit}) => ({tempUnit, windUnit, pressureUnit})),
  );
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const {settings} = useRuntime().storage;
  return useCallback(changes => updateSettings(settings, changes), [settings]);
}
