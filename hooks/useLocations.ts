import {useCallback, useMemo} from 'react';
import {useStore} from 'zustand';

import {useHasPositionPermission} from 'hooks/usePosition';
import {useRuntime} from 'hooks/useRuntime';
import {useSetting, useUpdateSettings} from 'hooks/useSettings';
import type {SavedLocation} from 'types/location';

/** Returns every location in the user's order, the current location included. */
export function useLocations(): SavedLocation[] {
  return useStore(useRuntime().storage.locations);
}

/** Returns undefined once the location has been deleted. */
export function useLocation(locationId: string): SavedLocation | undefined {
  return useStore(useRuntime().storage.locations, locations => locations.find(({id}) => id === locationId));
}

/** Returns the locations that can show weather. The current location needs the permission. */
export function useSelectableLocations(): SavedLocation[] {
  const locations = useLocations();
  const hasPermission = useHasPositionPermission();
  return useMemo(() => locations.filter(({isCurrent}) => hasPermission || !isCurrent), [locations, hasPermission]);
}

/** Returns undefined once the location has been deleted or has lost its permission. */
export function useSelectableLocation(locationId: string): SavedLocation | undefined {
  return useSelectableLocations().find(({id}) => id === locationId);
}

/** Returns the location that Home, Radar and Alerts show, or undefined when there is none to show. */
export function useSelectedLocation(): SavedLocation | undefined {
  const locations = useSelectableLocations();
  const selectedLocationId = useSetting('selectedLocationId');
  return locations.find(({id}) => id === selectedLocationId) ?? locations[0];
}

export function useSelectLocation(): (locationId: string) => void {
  const updateSettings = useUpdateSettings();
  return useCallback(locationId => updateSettings({selectedLocationId: locationId}), [updateSettings]);
}
