import type {ReactNode} from 'react';
import {View} from 'react-native';

import type {LocationAlertsProps} from 'components/alerts/locationAlertsProps';
import {UnavailableCheckNotice} from 'components/alerts/UnavailableCheckNotice';
import {Notice} from 'components/content/Notice';
import {VerticalStack} from 'components/core';
import {UndeliverableAlertsNotice} from 'components/monitoring/UndeliverableAlertsNotice';
import {usePositionStatus, useRequestPosition} from 'hooks/usePosition';
import {CARD_GAP} from 'theme';

interface AlertListNoticesProps extends LocationAlertsProps {
  /** Without rows, a full-screen state gives the result of the check. */
  hasRows: boolean;
}

export function AlertListNotices({location, alerts, hasRows}: AlertListNoticesProps): ReactNode {
  const positionStatus = usePositionStatus();
  const requestPosition = useRequestPosition();
  const hasActiveAlert = alerts.active.length > 0;
  return (
    <VerticalStack gap={CARD_GAP}>
      {/* Puts a gap above the first notice. Padding would also take space when there is no notice. */}
      <View />
      <UndeliverableAlertsNotice />
      {location.isPositionUncertain && positionStatus === 'available' && (
        <Notice
          icon="navigate-outline"
          message="Your position is approximate, so this list covers the whole county around it."
        />
      )}
      {location.isPositionUncertain && positionStatus === 'unavailable' && (
        <Notice
          icon="navigate-outline"
          message="Can’t find your position. Showing your last known area."
          action={{label: 'Try again', onPress: () => void requestPosition()}}
        />
      )}
      {hasRows && <UnavailableCheckNotice location={location} alerts={alerts} hasVisibleAlert={hasActiveAlert} />}
      {hasRows && !hasActiveAlert && alerts.status === 'ready' && (
        <Notice tone="info" icon="checkmark-circle-outline" message="No active alerts for this location" />
      )}
    </VerticalStack>
  );
}
