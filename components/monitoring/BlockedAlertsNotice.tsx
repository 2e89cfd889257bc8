import type {ReactNode} from 'react';

import {Notice} from 'components/content/Notice';
import {useUnblockNotificationsAction} from 'hooks/useNotificationPermissions';

export function BlockedAlertsNotice(): ReactNode {
  const unblockAction = useUnblockNotificationsAction();
  return (
    <Notice
      tone="danger"
      icon="notifications-off-outline"
      message="Alerts cannot be delivered while notifications are off."
      action={unblockAction}
    />
  );
}
