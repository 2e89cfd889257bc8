import type {ReactNode} from 'react';

import {Button} from 'components/content/Button';
import {Card} from 'components/content/Card';
import type {IconName} from 'components/core';
import {IconHeading} from 'components/monitoring/IconHeading';
import {Typography} from 'components/text';
import {type MonitoringStatus, useMonitoringCheckTime, useMonitoringStatus} from 'hooks/useMonitoring';
import {useUnblockNotificationsAction} from 'hooks/useNotificationPermissions';
import {useClockValue} from 'hooks/useNow';
import {useServices} from 'hooks/useRuntime';
import {formatAge} from 'utils/timeFormat';

interface StatusDescription {
  icon: IconName;
  title: string;
  /** Without it, the age of the last check appears. */
  subtitle?: string;
  message: string;
}

const DESCRIPTIONS: Record<MonitoringStatus, StatusDescription> = {
  off: {
    icon: 'notifications-outline',
    title: 'No location is monitored',
    subtitle: 'Alerts appear only inside the app',
    message: 'Turn on a location below to be notified of its warnings, watches and advisories.',
  },
  blocked: {
    icon: 'notifications-off',
    title: 'Alerts cannot be delivered',
    subtitle: 'Notifications are off',
    message: 'Your phone is not showing warnings from Fairvane. Allow its notifications to get them.',
  },
  unresolved: {
    icon: 'navigate',
    title: 'Waiting for a location',
    message: 'Notifications start once Fairvane has found the US county of a monitored location.',
  },
  starting: {
    icon: 'sync',
    title: 'Setting up',
    message: 'Fairvane is connecting. This takes a few seconds.',
  },
  relay: {
    icon: 'flash',
    title: 'Alerts are pushed to this phone',
    message: 'Fairvane watches the National Weather Service for you, even while the app is closed.',
  },
  local: {
    icon: 'phone-portrait-outline',
    title: 'This phone checks for alerts',
    message: 'Fairvane checks every minute while it’s open. In the background, your phone may delay checks by hours.',
  },
};

/** Names the delivery mode in force and the last successful check. */
export function DeliveryStatusCard(): ReactNode {
  const hasRelay = useServices().pushGateway !== null;
  const status = useMonitoringStatus();
  const unblockAction = useUnblockNotificationsAction();
  const checkedAt = useMonitoringCheckTime();
  const checkText = useClockValue(now =>
    checkedAt === null ? 'Not checked yet' : `Last checked ${formatAge(checkedAt, now)}`,
  );
  const {icon, title, subtitle = checkText, message} = DESCRIPTIONS[status];
  return (
    <Card>
      <IconHeading icon={icon} title={title} subtitle={subtitle} tone={status === 'blocked' ? 'danger' : 'primary'} />
      <Typography variant="small">
        {status === 'local' && hasRelay && 'Instant alerts aren’t available right now. '}
        {message}
      </Typography>
      {status === 'blocked' && <Button {...unblockAction} />}
    </Card>
  );
}
