import {type ComponentRef, type ReactNode, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {HorizontalStack, Touchable} from 'components/core';
import {Typography} from 'components/text';
import type {TimePickerProps} from 'services/timePicker';
import {BUTTON_RADIUS, useTheme} from 'theme';
import {clampValue} from 'utils/math';

const ROW_HEIGHT = 36;
const VISIBLE_ROW_COUNT = 5;
const EDGE_HEIGHT = (ROW_HEIGHT * (VISIBLE_ROW_COUNT - 1)) / 2;
/** A browser reports no end of a scroll, so a pause of this length counts as one. */
const SCROLL_END_DELAY_MS = 150;

function createNumberLabels(count: number): string[] {
  return Array.from({length: count}, (_value, index) => String(index).padStart(2, '0'));
}

const HOUR_LABELS_24 = createNumberLabels(24);
const HOUR_LABELS_12 = ['12', '1', '2', '3', '4', '5', '6', '7', '8', '9', '10', '11'];
const MINUTE_LABELS = createNumberLabels(60);

interface WheelProps {
  name: string;
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Wheel({name, labels, selectedIndex, onSelect}: WheelProps): ReactNode {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollEndTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => {
    scrollView.current?.scrollTo({y: selectedIndex * ROW_HEIGHT, animated: false});
    return () => clearTimeout(scrollEndTimer.current);
  }, [selectedIndex]);

  function selectNearestRow(offset: number): void {
    const index = clampValue(Math.round(offset / ROW_HEIGHT), 0, labels.length - 1);
    scrollView.current?.scrollTo({y: index * ROW_HEIGHT, animated: false});
    if (index !== selectedIndex) {
      onSelect(index);
    }
  }

  function handleScroll(offset: number): void {
    clearTimeout(scrollEndTimer.current);
    scrollEndTimer.current = setTimeout(() => selectNearestRow(offset), SCROLL_END_DELAY_MS);
  }

  return (
    <ScrollView
      ref={scrollView}
      nestedScrollEnabled
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
      style={styles.wheel}
      contentContainerStyle={{paddingVertical: EDGE_HEIGHT}}>
      {labels.map((label, index) => (
        <Touchable
          key={label}
          role="radio"
          aria-label={`${name} ${label}`}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.row, Math.abs(index - selectedIndex) > 1 && {opacity: 0.45}]}>
          <Typography
            variant="heading"
            weight={index === selectedIndex ? 'bold' : 'regular'}
            color={index === selectedIndex ? 'text' : 'textSecondary'}
            align="center">
            {label}
          </Typography>
        </Touchable>
      ))}
    </ScrollView>
  );
}

/** Imitates the wheels of iOS. A row is chosen by scrolling or by a tap. */
export function FakeTimePicker({value, is24Hour, onChange}: TimePickerProps): ReactNode {
  const {colors} = useTheme();
  const hourLabels = is24Hour ? HOUR_LABELS_24 : HOUR_LABELS_12;
  const hourIndex = value.hour % hourLabels.length;
  const meridiemOffset = value.hour - hourIndex;
  return (
    <HorizontalStack justify="center">
      <View style={[styles.selection, {backgroundColor: colors.track}]} />
      <Wheel
        name="Hour"
        labels={hourLabels}
        selectedIndex={hourIndex}
        onSelect={index => onChange({...value, hour: meridiemOffset + index})}
      />
      <Wheel
        name="Minute"
        labels={MINUTE_LABELS}
        selectedIndex={value.minute}
        onSelect={minute => onChange({...value, minute})}
      />
      {!is24Hour && (
        <Wheel
          name="Meridiem"
          labels={['AM', 'PM']}
          selectedIndex={meridiemOffset / 12}
          onSelect={index => onChange({...value, hour: index * 12 + hourIndex})}
        />
      )}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  wheel: {flexGrow: 0, width: 72, height: ROW_HEIGHT * VISIBLE_ROW_COUNT},
  row: {height: ROW_HEIGHT, minHeight: ROW_HEIGHT},
  selection: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: EDGE_HEIGHT,
    height: ROW_HEIGHT,
    borderRadius: BUTTON_RADIUS,
  },
});
