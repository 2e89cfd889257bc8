import {useEffect, useEffectEvent} from 'react';

import {useRootNavigation} from 'hooks/useRootNavigation';
import {useRuntime} from 'hooks/useRuntime';
import {useShowLocation} from 'hooks/useShowLocation';
import {handleNotificationTap} from 'notifications/taps';

/** Opens the screen of each tapped notification. Call it once, after the navigation container is ready. */
export function useNotificationTaps(): void {
  const runtime = useRuntime();
  const navigation = useRootNavigation();
  const showLocation = useShowLocation();
  const openTarget = useEffectEvent((data: unknown) => {
    const target = handleNotificationTap(runtime, data);
    if (target?.screen === 'AlertDetail') {
      navigation.navigate('AlertDetail', {locationId: target.locationId, alertId: target.alertId});
    } else if (target) {
      showLocation(target.locationId);
    }
  });
  useEffect(() => runtime.services.notifications.onTap(data => openTarget(data)), [runtime]);
}
