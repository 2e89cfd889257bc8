import type {ReactNode} from 'react';

import {CompactAlertRow} from 'components/alerts/CompactAlertRow';
import type {LocationAlertsProps} from 'components/alerts/locationAlertsProps';
import {RowGroup} from 'components/content/ListRow';
import {useShowAlertDetail, useShowAlertList} from 'hooks/useAlertNavigation';
import {joinParts} from 'utils/text';
import {getAlertTitle} from 'weather/alerts/text/labels';
import {findTopAlert} from 'weather/alerts/topAlert';

/** The alerts that are not counted as active: each last known one, and one row for warnings elsewhere in the county. */
export function SecondaryAlertRows({location, alerts: {lastKnown, elsewhere}}: LocationAlertsProps): ReactNode {
  const showAlertDetail = useShowAlertDetail(location);
  const showAlertList = useShowAlertList(location);
  const nearbyWarnings = elsewhere.filter(({category}) => category === 'warning');
  const topWarning = findTopAlert(nearbyWarnings);
  const otherWarningCount = nearbyWarnings.length - 1;
  if (lastKnown.length === 0 && !topWarning) {
    return null;
  }
  return (
    <RowGroup>
      {lastKnown.map(alert => (
        <CompactAlertRow
          key={alert.id}
          alert={alert}
          title={getAlertTitle(alert)}
          subtitle="Last known · may still be in effect"
          onPress={() => showAlertDetail(alert)}
        />
      ))}
      {topWarning && (
        <CompactAlertRow
          alert={topWarning}
          title={joinParts([getAlertTitle(topWarning), otherWarningCount > 0 && `and ${otherWarningCount} more`], ' ')}
          subtitle="Elsewhere in the county"
          onPress={otherWarningCount > 0 ? showAlertList : () => showAlertDetail(topWarning)}
        />
      )}
    </RowGroup>
  );
}
