import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {HorizontalStack} from 'components/core';
import {Typography} from 'components/text';
import {useTheme} from 'theme';
import type {TimelineSpan} from 'weather/alerts/text/timing';

const BAR_HEIGHT = 8;

interface AlertTimelineProps {
  span: TimelineSpan;
  color: string;
}

/** The part of the next 24 hours in which an alert is in force. */
export function AlertTimeline({span: {start, end}, color}: AlertTimelineProps): ReactNode {
  const {colors} = useTheme();
  return (
    <HorizontalStack gap={8}>
      <Typography variant="caption" color="textSecondary">
        Now
      </Typography>
      <HorizontalStack flex={1} style={[styles.bar, {backgroundColor: colors.track}]}>
        <View style={{flexGrow: start}} />
        {end > start && <View style={[styles.bar, {flexGrow: end - start, backgroundColor: color}]} />}
        <View style={{flexGrow: 1 - end}} />
      </HorizontalStack>
      <Typography variant="caption" color="textSecondary">
        +24 h
      </Typography>
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  bar: {width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2},
});
