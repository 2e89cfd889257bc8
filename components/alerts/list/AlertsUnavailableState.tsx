import type {ReactNode} from 'react';

import type {LocationAlertsProps} from 'components/alerts/locationAlertsProps';
import {Button} from 'components/content/Button';
import {EmptyState} from 'components/content/EmptyState';
import {useAlertsRefresh} from 'hooks/useAlerts';
import {useLastCheckText} from 'hooks/useLastCheckText';
import {joinParts} from 'utils/text';

export function AlertsUnavailableState({location, alerts}: LocationAlertsProps): ReactNode {
  const {isRefreshing, refresh} = useAlertsRefresh(location);
  const lastCheckText = useLastCheckText(location, alerts.checkedAt);
  const isOffline = alerts.status === 'offline';
  const reason = isOffline ? 'You’re offline' : 'The National Weather Service can’t be reached';
  return (
    <EmptyState
      illustration="fog"
      badge={isOffline ? 'cloud-offline' : 'alert-circle'}
      badgeColor="danger"
      title="Alerts unavailable"
      message={joinParts(
        [`${reason}, so there may be alerts you can’t see.`, lastCheckText && `${lastCheckText}.`],
        ' ',
      )}>
      <Button label="Retry" isBusy={isRefreshing} onPress={refresh} />
    </EmptyState>
  );
}
