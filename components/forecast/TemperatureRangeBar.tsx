import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {ScaleMarker} from 'components/content/ScaleBar';
import {HorizontalStack} from 'components/core';
import {getTemperatureGradient, useTheme} from 'theme';
import {clampValue} from 'utils/math';

const HEIGHT = 6;

export interface TemperatureRange {
  minF: number;
  maxF: number;
}

interface TemperatureRangeBarProps {
  range: TemperatureRange;
  /** The temperatures at the two ends of the track. */
  scale: TemperatureRange;
  markerF?: number;
}

/** A range of one temperature is drawn as a dot. */
export function TemperatureRangeBar({range, scale, markerF}: TemperatureRangeBarProps): ReactNode {
  const {colors} = useTheme();
  const hasMarker = markerF !== undefined && range.minF < range.maxF;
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
      {hasMarker && (
        <ScaleMarker
          position={(clampValue(markerF, range.minF, range.maxF) - scale.minF) / (scale.maxF - scale.minF)}
        />
      )}
    </HorizontalStack>
  );
}
