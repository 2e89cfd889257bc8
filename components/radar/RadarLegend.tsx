import {LinearGradient} from 'expo-linear-gradient';
import {memo, type ReactNode} from 'react';

import {HorizontalStack} from 'components/core';
import {Typography} from 'components/text';
import {REFLECTIVITY_LEVELS} from 'weather/radar/reflectivity';

const MIN_DBZ = 5;
const MAX_DBZ = 70;

const LEGEND_COLORS = REFLECTIVITY_LEVELS.filter(({dbz}) => dbz >= MIN_DBZ && dbz <= MAX_DBZ).map(
  ({rgb}) => `rgb(${rgb.join(', ')})`,
) as [string, string, ...string[]];

export const RadarLegend = memo(function RadarLegend(): ReactNode {
  return (
    <HorizontalStack
      accessible
      role="img"
      aria-label="Legend: from light to heavy precipitation, the colors are blue, green, yellow, red and purple"
      gap={10}>
      <Typography variant="caption" color="textSecondary">
        Light
      </Typography>
      <LinearGradient
        colors={LEGEND_COLORS}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 0}}
        style={{flex: 1, height: 6, borderRadius: 3}}
      />
      <Typography variant="caption" color="textSecondary">
        Heavy
      </Typography>
    </HorizontalStack>
  );
});
