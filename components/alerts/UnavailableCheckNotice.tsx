import type {ReactNode} from 'react';

import type {LocationAlertsProps} from 'components/alerts/locationAlertsProps';
import {Notice} from 'components/content/Notice';
import {isCheckUnavailable, useAlertsRefresh} from 'hooks/useAlerts';
import {useLastCheckText} from 'hooks/useLastCheckText';
import {joinParts} from 'utils/text';

interface UnavailableCheckNoticeProps extends LocationAlertsProps {
  /** Whether an alert appears beside the notice, which then refers to updates. */
  hasVisibleAlert: boolean;
}

export function describeUnavailableCheck({hasVisibleAlert}: {hasVisibleAlert: boolean}): string {
  return hasVisibleAlert ? 'Alert updates unavailable' : 'Alerts unavailable';
}

/** Says that alerts cannot be checked, and when they last were. Renders nothing while they can be. */
export function UnavailableCheckNotice({location, alerts, hasVisibleAlert}: UnavailableCheckNoticeProps): ReactNode {
  const {isRefreshing, refresh} = useAlertsRefresh(location);
  const lastCheckText = useLastCheckText(location, alerts.checkedAt);
  if (!isCheckUnavailable(alerts)) {
    return null;
  }
  const actionLabels = isRefreshing ? {label: 'Checking…'} : {label: 'Retry', spokenLabel: 'Retry alerts'};
  return (
    <Notice
      tone="danger"
      icon={alerts.status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={joinParts([describeUnavailableCheck({hasVisibleAlert}), lastCheckText], '\n')}
      action={{...actionLabels, onPress: refresh}}
    />
  );
}
