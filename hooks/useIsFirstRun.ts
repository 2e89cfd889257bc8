import {useStore} from 'zustand';

import {useRuntime} from 'hooks/useRuntime';
import {useSetting} from 'hooks/useSettings';

/** A saved location shows that the first run was completed, also when the settings were unreadable. */
export function useIsFirstRun(): boolean {
  const hasSavedLocation = useStore(useRuntime().storage.locations, locations =>
    locations.some(({isCurrent}) => !isCurrent),
  );
  return !useSetting('hasCompletedFirstRun') && !hasSavedLocation;
}
