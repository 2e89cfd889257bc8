import {type ReactNode, useEffect, useRef, useState} from 'react';
import {ScrollView, type ScrollViewInstance, StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Icon, Touchable} from 'components/core';
import {formatDayTitle} from 'components/dayDetail/dayTitle';
import {Typography} from 'components/text';
import {useServices} from 'hooks/useRuntime';
import {BUTTON_RADIUS, MIN_TOUCH_SIZE, SCREEN_MARGIN, useIsLargeText, useTheme} from 'theme';
import {formatLocalDate} from 'utils/timeFormat';
import type {ForecastDay} from 'weather/forecastDays';

interface DayTabProps {
  day: ForecastDay;
  isSelected: boolean;
  onPress: () => void;
}

function DayTab({day, isSelected, onPress}: DayTabProps): ReactNode {
  const {colors} = useTheme();
  const hasShortLabel = !useIsLargeText() && !day.isOvernight;
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="tab"
      aria-label={formatDayTitle(day)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, hasShortLabel && styles.equalWidthTab, isSelected && {backgroundColor: colors.primary}]}>
      <Typography variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
        {day.isOvernight ? day.name : formatLocalDate(day.localDate, 'EEE')}
      </Typography>
      {day.isOvernight ? (
        <Icon name="moon" size={16} color={color} style={styles.moon} />
      ) : (
        <Typography weight="black" color={color}>
          {formatLocalDate(day.localDate, 'd')}
        </Typography>
      )}
    </Touchable>
  );
}

interface DaySwitcherProps {
  days: ForecastDay[];
  selectedDay: ForecastDay;
  onSelect: (dayId: string) => void;
}

/** Scrolls when the days do not fit, in proportion to the selected index, which keeps the selected day in view. */
export function DaySwitcher({days, selectedDay, onSelect}: DaySwitcherProps): ReactNode {
  const {system} = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const hiddenWidth = Math.max(0, contentWidth - useSafeAreaFrame().width);
  const offset = (hiddenWidth * days.indexOf(selectedDay)) / Math.max(1, days.length - 1);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({x: offset, animated: !isMotionReduced});
  }, [offset, isMotionReduced]);

  function selectDay(day: ForecastDay): void {
    system.playHaptic('selection');
    onSelect(day.id);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      onContentSizeChange={width => setContentWidth(width)}
      style={styles.switcher}
      contentContainerStyle={styles.content}>
      {days.map(day => (
        <DayTab key={day.id} day={day} isSelected={day === selectedDay} onPress={() => selectDay(day)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  switcher: {flexGrow: 0, flexShrink: 0},
  content: {flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4},
  tab: {flexGrow: 1, alignItems: 'center', paddingHorizontal: 8, paddingVertical: 6, borderRadius: BUTTON_RADIUS},
  equalWidthTab: {width: MIN_TOUCH_SIZE, paddingHorizontal: 0},
  moon: {paddingVertical: 3},
});
