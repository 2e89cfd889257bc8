import {memo, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {type ChartScale, getHourTicks} from 'components/charts/axes';
import type {ChartSeries} from 'components/charts/chartSeries';
import {Typography} from 'components/text';
import {getMaxFontScale, TEXT_STYLES, useTheme} from 'theme';
import {formatHour, formatLocalDate, type TimeFormat} from 'utils/timeFormat';
import {getWallClock} from 'utils/wallClock';

const LABEL_GAP = 6;

interface AxisSizes {
  /** Fits `100%`. */
  valueAxisWidth: number;
  /** Fits an hour above a weekday. */
  timeAxisHeight: number;
  /** Fits `12 AM`. */
  timeLabelWidth: number;
  labelHeight: number;
}

/** Returns the space that the labels need at the system's text size. */
export function useAxisSizes(): AxisSizes {
  const fontScale = Math.min(useWindowDimensions().fontScale, getMaxFontScale(TEXT_STYLES.caption.fontSize));
  const labelHeight = TEXT_STYLES.caption.lineHeight * fontScale;
  return {
    valueAxisWidth: 32 * fontScale + LABEL_GAP,
    timeAxisHeight: 2 * labelHeight + LABEL_GAP,
    timeLabelWidth: 42 * fontScale,
    labelHeight,
  };
}

export interface PlotProps {
  series: ChartSeries;
  scale: ChartScale;
}

/** Draws a rule across the plot area for each tick, and its label to the left. */
export const ValueAxis = memo(function ValueAxis({series, scale}: PlotProps): ReactNode {
  const {colors} = useTheme();
  const {valueAxisWidth, labelHeight} = useAxisSizes();
  return series.ticks.map(tick => (
    <View
      key={tick}
      style={[styles.valueTick, {left: -valueAxisWidth, top: scale.getY(tick) - labelHeight / 2, height: labelHeight}]}>
      <Typography variant="caption" color="textSecondary" align="right" style={{width: valueAxisWidth - LABEL_GAP}}>
        {`${tick}${series.tickSuffix}`}
      </Typography>
      <View style={{flex: 1, height: 1, backgroundColor: colors.border}} />
    </View>
  ));
});

interface TimeAxisProps {
  scale: ChartScale;
  timeFormat: TimeFormat;
}

/** Labels the hours below the plot area. Midnight also has a rule and the name of the day that begins. */
export const TimeAxis = memo(function TimeAxis({scale, timeFormat}: TimeAxisProps): ReactNode {
  const {colors} = useTheme();
  const {timeLabelWidth} = useAxisSizes();
  return getHourTicks(scale, timeLabelWidth, timeFormat.timeZone).map(time => {
    const {hour, localDate} = getWallClock(time, timeFormat.timeZone);
    return (
      <View key={time} style={[styles.timeTick, {left: scale.getX(time) - timeLabelWidth / 2, width: timeLabelWidth}]}>
        <View style={[styles.timeRule, {height: scale.height}, hour === 0 && {backgroundColor: colors.border}]} />
        <Typography variant="caption" color="textSecondary">
          {formatHour(time, timeFormat)}
        </Typography>
        {hour === 0 && (
          <Typography variant="caption" weight="bold">
            {formatLocalDate(localDate, 'EEE')}
          </Typography>
        )}
      </View>
    );
  });
});

const styles = StyleSheet.create({
  valueTick: {position: 'absolute', right: 0, flexDirection: 'row', alignItems: 'center', gap: LABEL_GAP},
  timeTick: {position: 'absolute', top: 0, alignItems: 'center'},
  timeRule: {width: 1, marginBottom: LABEL_GAP},
});
