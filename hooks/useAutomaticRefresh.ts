import {useEffect} from 'react';

import {useIsForeground, useIsOnline} from 'hooks/useDeviceState';
import {useSelectedLocation} from 'hooks/useLocations';
import {refreshWithToast} from 'hooks/useRefresh';
import {useRuntime} from 'hooks/useRuntime';
import {useSetting} from 'hooks/useSettings';
import {startPolling} from 'network/queries/polling';
import {updatePosition} from 'network/queries/position';

/** Keeps the position and the selected location current while the app is in the foreground. Call it once. */
export function useAutomaticRefresh(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const tempUnit = useSetting('tempUnit');
  const {id: locationId, coordinates} = useSelectedLocation() ?? {};
  const hasCoordinates = Boolean(coordinates);

  useEffect(() => {
    if (isForeground) {
      void updatePosition(runtime);
    }
  }, [runtime, isForeground]);

  // Also runs after a reconnection, the first position and a change of tempUnit, which selects the narrative text.
  useEffect(() => {
    if (!isForeground || !locationId) {
      return undefined;
    }
    void refreshWithToast(runtime, locationId);
    return startPolling(runtime, locationId);
  }, [runtime, isForeground, locationId, isOnline, hasCoordinates, tempUnit]);
}
