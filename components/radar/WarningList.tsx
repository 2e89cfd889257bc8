import type {ReactNode} from 'react';

import {CompactAlertRow} from 'components/alerts/CompactAlertRow';
import {DividedRows} from 'components/content/ListRow';
import {Notice} from 'components/content/Notice';
import {VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import type {MapWarnings} from 'hooks/useMapWarnings';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {Alert} from 'types/alert';
import type {Coordinates} from 'types/location';
import {joinParts} from 'utils/text';
import {formatShortArea} from 'weather/alerts/text/area';
import {getAlertTitle} from 'weather/alerts/text/labels';
import {formatAlertTiming} from 'weather/alerts/text/timing';
import {isInsideWarnedPolygon} from 'weather/alerts/warnedArea';

export interface WarningListProps extends LocationProps {
  coordinates: Coordinates;
  warnings: MapWarnings;
  onAlertPress: (alert: Alert) => void;
}

/** The warnings on the map. Those that cover `coordinates` come first. */
export function WarningList({
  location,
  coordinates,
  warnings: {alerts, status, retry},
  onAlertPress,
}: WarningListProps): ReactNode {
  const timeFormat = useTimeFormat(location);
  const now = useNow();
  const localAlerts = alerts.filter(alert => isInsideWarnedPolygon(alert, coordinates));
  const otherAlerts = alerts.filter(alert => !localAlerts.includes(alert));
  return (
    <VerticalStack>
      {status === 'failed' && (
        <Notice
          tone="danger"
          icon="alert-circle"
          message="Warnings can’t be checked. Some may be missing from the map."
          action={{label: 'Retry', onPress: retry}}
        />
      )}
      {status === 'loading' && <Typography color="textSecondary">Checking for warnings…</Typography>}
      {status === 'ready' && alerts.length === 0 && (
        <Typography>
          No warnings are outlined on this part of the map. Warnings for whole counties, such as for winter storms, are
          on the Alerts tab.
        </Typography>
      )}
      <DividedRows>
        {[...localAlerts, ...otherAlerts].map(alert => (
          <CompactAlertRow
            key={alert.id}
            alert={alert}
            title={getAlertTitle(alert)}
            subtitle={joinParts([
              localAlerts.includes(alert) ? 'Covers this location' : formatShortArea(alert),
              formatAlertTiming(alert, now, timeFormat),
            ])}
            subtitleColor={localAlerts.includes(alert) ? 'danger' : 'textSecondary'}
            onPress={() => onAlertPress(alert)}
          />
        ))}
      </DividedRows>
    </VerticalStack>
  );
}
