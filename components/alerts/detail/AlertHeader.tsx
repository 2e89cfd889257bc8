import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {HEADER_TITLE_MAX_FONT_SCALE} from 'components/alerts/titleFontScale';
import {Chip} from 'components/content/Chip';
import {HorizontalStack, Icon, type IconName, VerticalStack} from 'components/core';
import {Typography} from 'components/text';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useSettings';
import {ALERT_COLORS, type ColorPair, EMERGENCY_MESSAGE_COLORS, SCREEN_MARGIN} from 'theme';
import type {Alert} from 'types/alert';
import {spellOutUnits} from 'utils/text';
import type {TimeFormat} from 'utils/timeFormat';
import {EMERGENCY_MESSAGE, getAlertTitle, isEmergency} from 'weather/alerts/text/labels';
import {formatThreats} from 'weather/alerts/text/threats';
import {formatAlertTiming, formatTimeRemaining} from 'weather/alerts/text/timing';

const OVERSCROLL_HEIGHT = 1000;

interface AlertChipsProps {
  alert: Alert;
  timeFormat: TimeFormat;
  /** The colors of the header. */
  colors: ColorPair;
}

function AlertChips({alert, timeFormat, colors}: AlertChipsProps): ReactNode {
  const now = useNow();
  const timing = formatTimeRemaining(alert, now) ?? formatAlertTiming(alert, now, timeFormat);
  const threats = formatThreats(alert, useUnits());
  const chipColors = {background: colors.foreground, foreground: colors.background};
  return (
    <HorizontalStack accessible aria-label={spellOutUnits([timing, ...threats].join(', '))} wrap gap={6}>
      <Chip icon="time" label={timing} colors={chipColors} />
      {threats.map(threat => (
        <Chip key={threat} label={threat} colors={chipColors} />
      ))}
    </HorizontalStack>
  );
}

interface MessageBarProps extends ColorPair {
  icon: IconName;
  message: string;
}

function MessageBar({icon, message, background, foreground: color}: MessageBarProps): ReactNode {
  return (
    <HorizontalStack gap={10} style={[styles.messageBar, {backgroundColor: background}]}>
      <Icon name={icon} size={24} style={{color}} />
      <Typography variant="heading" style={{color}}>
        {message}
      </Typography>
    </HorizontalStack>
  );
}

interface AlertHeaderProps extends AlertChipsProps {
  /** Null while the alert is in effect. */
  inactiveMessage: string | null;
}

export function AlertHeader({alert, timeFormat, colors, inactiveMessage}: AlertHeaderProps): ReactNode {
  const {background: backgroundColor, foreground: color} = colors;
  return (
    <View style={styles.container}>
      <View style={[styles.overscroll, {backgroundColor}]} />
      <VerticalStack gap={10} style={[styles.content, {backgroundColor}]}>
        <VerticalStack gap={4}>
          <Typography
            role="heading"
            variant="title"
            maxFontSizeMultiplier={HEADER_TITLE_MAX_FONT_SCALE}
            style={{color}}>
            {getAlertTitle(alert)}
          </Typography>
          <Typography variant="small" style={{color}}>
            {alert.headline}
          </Typography>
        </VerticalStack>
        {inactiveMessage === null && <AlertChips alert={alert} timeFormat={timeFormat} colors={colors} />}
      </VerticalStack>
      {inactiveMessage !== null && <MessageBar icon="time" message={inactiveMessage} {...ALERT_COLORS.other} />}
      {inactiveMessage === null && isEmergency(alert) && (
        <MessageBar icon="warning" message={EMERGENCY_MESSAGE} {...EMERGENCY_MESSAGE_COLORS} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginHorizontal: -SCREEN_MARGIN},
  /** Continues the color in the area that a bounce reveals. */
  overscroll: {position: 'absolute', top: -OVERSCROLL_HEIGHT, left: 0, right: 0, height: OVERSCROLL_HEIGHT},
  content: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN},
  messageBar: {paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12},
});
