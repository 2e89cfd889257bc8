import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {getAlertAppearance} from 'components/alerts/alertAppearance';
import {AlertTimeline} from 'components/alerts/list/AlertTimeline';
import {TouchableCard} from 'components/content/Card';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useShowAlertDetail} from 'hooks/useAlertNavigation';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {ALERT_COLORS, BUTTON_RADIUS, CARD_PADDING, useIsLargeText} from 'theme';
import type {Alert} from 'types/alert';
import {joinParts, spellOutUnits} from 'utils/text';
import {formatShortArea} from 'weather/alerts/text/area';
import {EMERGENCY_MESSAGE, getAlertTitle, isEmergency} from 'weather/alerts/text/labels';
import {formatRowTiming, getTimelineSpan} from 'weather/alerts/text/timing';
import {getLocationZoneKeys} from 'weather/alerts/warnedArea';

function EmergencyHeader(): ReactNode {
  return (
    <View style={styles.emergencyHeader}>
      <Typography weight="black" style={{color: ALERT_COLORS.emergency.foreground}}>
        {EMERGENCY_MESSAGE}
      </Typography>
    </View>
  );
}

interface AlertRowProps extends LocationProps {
  alert: Alert;
}

export function AlertRow({location, alert}: AlertRowProps): ReactNode {
  const now = useNow();
  const isLargeText = useIsLargeText();
  const showAlertDetail = useShowAlertDetail(location);
  const {background, foreground, icon, label} = getAlertAppearance(alert);
  const title = getAlertTitle(alert);
  const preferredZoneKeys = location.area ? getLocationZoneKeys(location.area.zones) : [];
  const area = formatShortArea(alert, {preferredZoneKeys});
  const timing = formatRowTiming(alert, now, useTimeFormat(location));
  const titleAndArea = (
    <View>
      <Typography weight="black">{title}</Typography>
      <Typography variant="small" color="textSecondary">
        {area}
      </Typography>
    </View>
  );
  return (
    <TouchableCard
      aria-label={joinParts([`${label}: ${title}`, area, spellOutUnits(timing)], ', ')}
      onPress={() => showAlertDetail(alert)}
      style={styles.card}>
      {isEmergency(alert) && <EmergencyHeader />}
      <HorizontalStack gap={12}>
        <View style={[styles.iconTile, {backgroundColor: background}]}>
          <Icon name={icon} size={24} style={{color: foreground}} />
        </View>
        <VerticalStack flex={1}>
          <Typography variant="label" color="textSecondary">
            {label}
          </Typography>
          {!isLargeText && titleAndArea}
        </VerticalStack>
        <Icon name="chevron-forward" color="textSecondary" />
      </HorizontalStack>
      {isLargeText && titleAndArea}
      <VerticalStack gap={6}>
        <AlertTimeline span={getTimelineSpan(alert, now)} color={ALERT_COLORS[alert.category].background} />
        <Typography variant="small" weight="bold">
          {timing}
        </Typography>
      </VerticalStack>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, overflow: 'hidden'},
  iconTile: {width: 44, height: 44, borderRadius: BUTTON_RADIUS, alignItems: 'center', justifyContent: 'center'},
  emergencyHeader: {
    backgroundColor: ALERT_COLORS.emergency.background,
    marginTop: -CARD_PADDING,
    marginHorizontal: -CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
});
