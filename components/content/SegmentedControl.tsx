import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {HorizontalStack, Touchable} from 'components/core';
import {Typography} from 'components/text';
import {useServices} from 'hooks/useRuntime';
import {THUMB_SHADOW, useTheme} from 'theme';

export interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Leave it unset beside a title: on a phone, growing segments would take the width of the whole row. */
  isFullWidth?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isFullWidth,
}: SegmentedControlProps<Value>): ReactNode {
  const {colors} = useTheme();
  const {system} = useServices();

  function selectValue(nextValue: Value): void {
    system.playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <HorizontalStack role="radiogroup" aria-label={label} wrap style={styles.container}>
      <View style={[styles.track, {backgroundColor: colors.track}]} />
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.spokenLabel ?? segment.label}
            aria-checked={isSelected}
            onPress={() => selectValue(segment.value)}
            style={[styles.segment, isFullWidth && {flexGrow: 1}]}>
            <View style={[styles.thumb, isSelected && [styles.selectedThumb, {backgroundColor: colors.thumb}]]}>
              <Typography variant="small" weight="bold" align="center" color={isSelected ? 'text' : 'textSecondary'}>
                {segment.label}
              </Typography>
            </View>
          </Touchable>
        );
      })}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  container: {paddingHorizontal: 2},
  track: {position: 'absolute', left: 0, right: 0, top: 4, bottom: 4, borderRadius: 10},
  segment: {paddingVertical: 6},
  thumb: {borderRadius: 8, paddingHorizontal: 10, paddingVertical: 6},
  selectedThumb: {boxShadow: THUMB_SHADOW},
});
