import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {getAlertAppearance, getTimelineColor} from 'components/alerts/alertAppearance';
import {AlertIconTile} from 'components/alerts/AlertIconTile';
import {AlertTimeline} from 'components/alerts/list/AlertTimeline';
import {TouchableCard} from 'components/content/Card';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import type {LocationProps} from 'components/locations/locationProps';
import {Typography} from 'components/text';
import {useShowAlertDetail} from 'hooks/useAlertNavigation';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {ALERT_COLORS, CARD_PADDING, useIsLargeText} from 'theme';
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
  const {label} = getAlertAppearance(alert);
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
      style={[styles.card, isEmergency(alert) && styles.emergencyCard]}>
      {isEmergency(alert) && <EmergencyHeader />}
      <HorizontalStack gap={12}>
        <AlertIconTile alert={alert} size="large" />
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
        <AlertTimeline span={getTimelineSpan(alert, now)} color={getTimelineColor(alert)} />
        <Typography variant="small" weight="bold">
          {timing}
        </Typography>
      </VerticalStack>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {gap: 10, overflow: 'hidden'},
  emergencyCard: {borderColor: ALERT_COLORS.emergency.background},
  emergencyHeader: {
    backgroundColor: ALERT_COLORS.emergency.background,
    marginTop: -CARD_PADDING,
    marginHorizontal: -CARD_PADDING,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
});
