import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {getAlertAppearance} from 'components/alerts/alertAppearance';
import type {LocationAlertsProps} from 'components/alerts/locationAlertsProps';
import {TouchableCard} from 'components/content/Card';
import {HorizontalStack, Icon, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {useShowAlertList} from 'hooks/useAlertNavigation';
import {useNow} from 'hooks/useNow';
import {useTimeFormat} from 'hooks/useTimeFormat';
import {useIsLargeText} from 'theme';
import {formatCount, joinParts, spellOutUnits} from 'utils/text';
import {EMERGENCY_MESSAGE, getAlertTitle, isEmergency} from 'weather/alerts/text/labels';
import {formatAlertTiming} from 'weather/alerts/text/timing';
import {findTopAlert} from 'weather/alerts/topAlert';

/** Names the most urgent active alert, counts them all and opens their list. Renders nothing without one. */
export function TopAlertButton({location, alerts: {active}}: LocationAlertsProps): ReactNode {
  const now = useNow();
  const timeFormat = useTimeFormat(location);
  const isLargeText = useIsLargeText();
  const showAlertList = useShowAlertList(location);
  const alert = findTopAlert(active);
  if (!alert) {
    return null;
  }
  const {background, foreground: color, icon} = getAlertAppearance(alert);
  const title = getAlertTitle(alert);
  const summary = joinParts([formatAlertTiming(alert, now, timeFormat), formatCount(active.length, 'active alert')]);
  return (
    <TouchableCard
      aria-label={joinParts([title, spellOutUnits(summary), isEmergency(alert) && EMERGENCY_MESSAGE], ', ')}
      onPress={showAlertList}
      style={[styles.card, {backgroundColor: background, borderColor: isEmergency(alert) ? color : background}]}>
      <HorizontalStack gap={12}>
        {!isLargeText && <Icon name={icon} size={24} style={{color}} />}
        <VerticalStack flex={1} gap={2}>
          <Typography variant={isEmergency(alert) ? 'heading' : 'body'} weight="black" style={{color}}>
            {title}
          </Typography>
          {isEmergency(alert) && (
            <Typography weight="bold" style={{color}}>
              {EMERGENCY_MESSAGE}
            </Typography>
          )}
          <Typography variant="small" style={{color}}>
            {summary}
          </Typography>
        </VerticalStack>
        <Icon name="chevron-forward" style={{color}} />
      </HorizontalStack>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2, paddingVertical: 10, paddingHorizontal: 15},
});
