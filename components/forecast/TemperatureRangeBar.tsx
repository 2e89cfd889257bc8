import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {HorizontalStack} from 'components/core';
import {getTemperatureGradient, useTheme} from 'theme';

const HEIGHT = 6;

export interface TemperatureRange {
  minF: number;
  maxF: number;
}

interface TemperatureRangeBarProps {
  range: TemperatureRange;
  /** The temperatures at the two ends of the track. */
  scale: TemperatureRange;
}

/** A range of one temperature is drawn as a dot. */
export function TemperatureRangeBar({range, scale}: TemperatureRangeBarProps): ReactNode {
  const {colors} = useTheme();
  return (
    <HorizontalStack flex={1} style={{borderRadius: HEIGHT / 2, backgroundColor: colors.track}}>
      <View style={{flexGrow: range.minF - scale.minF}} />
      <LinearGradient
        colors={getTemperatureGradient(range.minF, range.maxF)}
        start={[0, 0]}
        end={[1, 0]}
        style={{flexGrow: range.maxF - range.minF, width: HEIGHT, height: HEIGHT, borderRadius: HEIGHT / 2}}
      />
      <View style={{flexGrow: scale.maxF - range.maxF}} />
    </HorizontalStack>
  );
}
