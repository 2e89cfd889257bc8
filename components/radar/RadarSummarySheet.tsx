import type {ReactNode} from 'react';

import {CardTitle} from 'components/content/Card';
import {ButtonRow, DividedRows} from 'components/content/ListRow';
import {Notice} from 'components/content/Notice';
import {Sheet} from 'components/content/Sheet';
import {Skeleton, SkeletonBlock} from 'components/content/Skeleton';
import {Unavailable} from 'components/content/Unavailable';
import {VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import type {MapWarnings} from 'hooks/useMapWarnings';
import {useNearbyEchoes} from 'hooks/useNearbyEchoes';
import {useNow} from 'hooks/useNow';
import {useSetting} from 'hooks/useSettings';
import {useTimeFormat} from 'hooks/useTimeFormat';
import type {Alert} from 'types/alert';
import type {Coordinates} from 'types/location';
import {joinParts, spellOutUnits} from 'utils/text';
import {formatTimeWithDay} from 'utils/timeFormat';
import {formatShortArea} from 'weather/alerts/text/area';
import {getAlertTitle} from 'weather/alerts/text/labels';
import {formatAlertTiming} from 'weather/alerts/text/timing';
import {isInsideWarnedPolygon} from 'weather/alerts/warnedArea';
import {describeEchoes} from 'weather/radar/echoText';

interface EchoSummaryProps extends LocationProps {
  coordinates: Coordinates;
}

function EchoSummary({location, coordinates}: EchoSummaryProps): ReactNode {
  const {data, isError, refetch} = useNearbyEchoes(coordinates);
  const windUnit = useSetting('windUnit');
  const timeFormat = useTimeFormat(location);
  const now = useNow();
  if (isError) {
    return <Unavailable subject="Radar summary" onRetry={() => void refetch()} />;
  }
  if (!data) {
    return (
      <Skeleton label="the radar summary" gap={8}>
        <SkeletonBlock height={18} />
        <SkeletonBlock width="70%" height={18} />
        <SkeletonBlock width="40%" height={14} />
      </Skeleton>
    );
  }
  const description = describeEchoes(data.echoes, windUnit);
  return (
    <VerticalStack gap={2}>
      <Typography aria-label={spellOutUnits(description)}>{description}</Typography>
      <Typography variant="small" color="textSecondary">
        Radar image from {formatTimeWithDay(data.time, now, timeFormat)}
      </Typography>
    </VerticalStack>
  );
}

interface WarningListProps extends EchoSummaryProps {
  warnings: MapWarnings;
  onAlertPress: (alert: Alert) => void;
}

function WarningList({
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
          None is outlined here. Warnings for whole counties, such as for winter storms, are on the Alerts tab.
        </Typography>
      )}
      <DividedRows>
        {[...localAlerts, ...otherAlerts].map(alert => (
          <ButtonRow
            key={alert.id}
            title={getAlertTitle(alert)}
            subtitle={joinParts([
              localAlerts.includes(alert) ? 'Covers this location' : formatShortArea(alert),
              formatAlertTiming(alert, now, timeFormat),
            ])}
            isDestructive={localAlerts.includes(alert)}
            onPress={() => onAlertPress(alert)}
          />
        ))}
      </DividedRows>
    </VerticalStack>
  );
}

interface RadarSummarySheetProps extends WarningListProps {
  onClose: () => void;
}

/** The text equivalent of the map. */
export function RadarSummarySheet({onClose, ...props}: RadarSummarySheetProps): ReactNode {
  const {location, coordinates} = props;
  return (
    <Sheet title="Radar summary" onClose={onClose}>
      <VerticalStack gap={24} style={{paddingVertical: 8}}>
        <VerticalStack gap={8}>
          <CardTitle icon="rainy-outline" title={location.isCurrent ? 'Near you' : `Near ${location.name}`} />
          <EchoSummary location={location} coordinates={coordinates} />
        </VerticalStack>
        <VerticalStack gap={8}>
          <CardTitle icon="warning-outline" title="Warnings in view" />
          <WarningList {...props} />
        </VerticalStack>
      </VerticalStack>
    </Sheet>
  );
}
