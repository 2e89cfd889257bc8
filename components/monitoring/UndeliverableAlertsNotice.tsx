import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import {BlockedAlertsNotice} from 'components/monitoring/BlockedAlertsNotice';
import {useIsCurrentLocationPaused, useMonitoringStatus} from 'hooks/useMonitoring';
import {useRootNavigation} from 'hooks/useRootNavigation';

/** Tells a user who relies on alert notifications that a system setting prevents them. */
export function UndeliverableAlertsNotice(): ReactNode {
  const navigation = useRootNavigation();
  const status = useMonitoringStatus();
  const isCurrentLocationPaused = useIsCurrentLocationPaused();
  if (status === 'blocked') {
    return <BlockedAlertsNotice />;
  }
  if (isCurrentLocationPaused) {
    const message = 'Alerts cannot follow your current location without location access.';
    const action = {label: 'Review', onPress: () => navigation.navigate('AlertNotifications')};
    return <Notice tone="danger" icon="navigate-outline" message={message} action={action} />;
  }
  return null;
}
