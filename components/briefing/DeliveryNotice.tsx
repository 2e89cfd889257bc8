import type {ReactNode} from 'react';
import {useStore} from 'zustand';

import {Notice} from 'components/content/Notice';
import {useIsOnline} from 'hooks/useDeviceState';
import {
  useCanScheduleExactAlarms,
  useIsChannelBlocked,
  useUnblockNotificationsAction,
} from 'hooks/useNotificationPermissions';
import {useRuntime} from 'hooks/useRuntime';
import {scheduleBriefings} from 'notifications/briefings/schedule';
import {requestExactAlarms} from 'notifications/permissions';
import {getProcessState} from 'notifications/processState';
import {BRIEFING_CHANNEL_ID} from 'services/notificationChannels';

/** States the most serious reason why the enabled briefings may be missing, late or out of date. */
export function DeliveryNotice(): ReactNode {
  const runtime = useRuntime();
  const isBlocked = useIsChannelBlocked(BRIEFING_CHANNEL_ID);
  const unblockAction = useUnblockNotificationsAction();
  const hasScheduleFailed = useStore(getProcessState(runtime).hasScheduleFailed);
  const canScheduleExactAlarms = useCanScheduleExactAlarms();
  const isOnline = useIsOnline();
  if (isBlocked) {
    const message = 'Briefings cannot be delivered while notifications are off.';
    return <Notice tone="danger" icon="notifications-off-outline" message={message} action={unblockAction} />;
  }
  if (hasScheduleFailed) {
    const action = {label: 'Retry', onPress: () => void scheduleBriefings(runtime)};
    return (
      <Notice tone="danger" icon="alert-circle-outline" message="Briefings could not be scheduled." action={action} />
    );
  }
  if (!canScheduleExactAlarms) {
    const message = 'Briefings can arrive up to an hour late until you allow “Alarms & reminders”.';
    const action = {label: 'Allow', onPress: () => void requestExactAlarms(runtime)};
    return <Notice tone="info" icon="alarm-outline" message={message} action={action} />;
  }
  return !isOnline && <Notice icon="cloud-offline-outline" message="Offline — briefings use the last saved forecast" />;
}
