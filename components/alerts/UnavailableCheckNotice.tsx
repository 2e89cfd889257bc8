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

/** Says that alerts cannot be checked, and when they last were. Renders nothing while they can be. */
export function UnavailableCheckNotice({location, alerts, hasVisibleAlert}: UnavailableCheckNoticeProps): ReactNode {
  const {isRefreshing, refresh} = useAlertsRefresh(location);
  const lastCheckText = useLastCheckText(location, alerts.checkedAt);
  if (!isCheckUnavailable(alerts)) {
    return null;
  }
  const subject = hasVisibleAlert ? 'Alert updates' : 'Alerts';
  return (
    <Notice
      tone="danger"
      icon={alerts.status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={joinParts([`${subject} unavailable`, lastCheckText], '\n')}
      action={{label: isRefreshing ? 'Checking…' : 'Check now', onPress: refresh}}
    />
  );
}
