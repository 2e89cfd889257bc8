import type {ReactNode} from 'react';

import {ButtonRow} from 'components/content/ListRow';
import {type MonitoringStatus, useMonitoringCheckTime, useMonitoringStatus} from 'hooks/useMonitoring';
import {useClockValue} from 'hooks/useNow';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {formatAge} from 'utils/timeFormat';

function describeStatus(status: MonitoringStatus, checkedAt: number | null, now: number): string {
  switch (status) {
    case 'off':
      return 'Off';
    case 'blocked':
      return 'Alerts cannot be delivered';
    case 'unresolved':
      return 'Waiting for a location';
    default:
      return checkedAt === null ? 'On · not checked yet' : `On · last checked ${formatAge(checkedAt, now)}`;
  }
}

export function AlertNotificationsRow(): ReactNode {
  const navigation = useRootNavigation();
  const status = useMonitoringStatus();
  const checkedAt = useMonitoringCheckTime();
  const subtitle = useClockValue(now => describeStatus(status, checkedAt, now));
  return (
    <ButtonRow
      icon={status === 'blocked' ? 'notifications-off-outline' : 'notifications-outline'}
      title="Alert notifications"
      subtitle={subtitle}
      onPress={() => navigation.navigate('AlertNotifications')}
    />
  );
}
