import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {getAlertAppearance} from 'components/alerts/alertAppearance';
import {Chip} from 'components/content/Chip';
import {HorizontalStack} from 'components/core';
import {Typography} from 'components/text';
import {type AlertsResult, isCheckUnavailable} from 'hooks/useAlerts';
import {useTheme} from 'theme';
import {formatCount, joinParts} from 'utils/text';
import {getAlertTitle} from 'weather/alerts/text/labels';
import {findTopAlert} from 'weather/alerts/topAlert';

/** The height of a chip. A line of plain text takes the same space, so a card keeps its size when an alert arrives. */
const MIN_HEIGHT = 24;

/** Returns null when the active alerts need no remark. */
function describeCheck(alerts: AlertsResult): string | null {
  if (isCheckUnavailable(alerts)) {
    return alerts.active.length > 0 ? 'May be out of date' : 'Alerts unavailable';
  }
  if (alerts.active.length > 0) {
    return null;
  }
  if (alerts.status === 'loading') {
    return 'Checking alerts…';
  }
  return alerts.elsewhere.length > 0
    ? `${formatCount(alerts.elsewhere.length, 'alert')} elsewhere in the county`
    : 'No active alerts';
}

/** `Tornado Warning`, or `Tornado Warning +3 more`. Empty without an active alert. */
function describeActiveAlerts({active}: AlertsResult): string {
  const topAlert = findTopAlert(active);
  return joinParts([topAlert && getAlertTitle(topAlert), active.length > 1 && `${active.length - 1} more`], ' +');
}

export function describeAlertMarker(alerts: AlertsResult): string {
  return joinParts([describeActiveAlerts(alerts), describeCheck(alerts)]);
}

interface AlertMarkerProps {
  alerts: AlertsResult;
}

/** The alert status of a location, on its sky. */
export function AlertMarker({alerts}: AlertMarkerProps): ReactNode {
  const {colors} = useTheme();
  const topAlert = findTopAlert(alerts.active);
  const appearance = topAlert && getAlertAppearance(topAlert);
  const checkText = describeCheck(alerts);
  return (
    <HorizontalStack wrap gap={6} style={{minHeight: MIN_HEIGHT}}>
      {appearance && (
        <View style={styles.chip}>
          <Chip icon={appearance.icon} label={describeActiveAlerts(alerts)} colors={appearance} />
          <View style={[StyleSheet.absoluteFill, styles.chipBorder, {borderColor: colors.onSky}]} />
        </View>
      )}
      {checkText !== null &&
        (isCheckUnavailable(alerts) ? (
          <Chip icon="help-circle" label={checkText} colors={{background: colors.scrim, foreground: colors.onSky}} />
        ) : (
          <Typography variant="caption" weight="bold" color="onSky">
            {checkText}
          </Typography>
        ))}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  chip: {maxWidth: '100%'},
  chipBorder: {borderWidth: 1, borderRadius: 16},
});
