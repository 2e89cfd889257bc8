import type {ReactNode} from 'react';
import Svg, {Circle, Path, Text} from 'react-native-svg';

import {getSpokesPath} from 'components/artwork/paths';
import {FONT_FAMILIES, useTheme} from 'theme';

const TICKS_PATH = getSpokesPath(36, 38, 43);
const CARDINAL_POINTS = [
  {letter: 'N', x: 0, y: -26},
  {letter: 'E', x: 30, y: 3.5},
  {letter: 'S', x: 0, y: 33},
  {letter: 'W', x: -29, y: 3.5},
];

interface WindCompassProps {
  /** The direction that the wind comes from. Null draws no arrow. */
  directionDeg: number | null;
}

/** The arrow points downwind. */
export function WindCompass({directionDeg}: WindCompassProps): ReactNode {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={88} height={88} viewBox="-44 -44 88 88">
      <Path d={TICKS_PATH} stroke={colors.inactive} strokeWidth={1.2} strokeLinecap="round" />
      {CARDINAL_POINTS.map(({letter, x, y}) => (
        <Text
          key={letter}
          transform={`translate(${x} ${y})`}
          textAnchor="middle"
          fontSize={10}
          fontFamily={FONT_FAMILIES.black}
          fill={colors.textSecondary}>
          {letter}
        </Text>
      ))}
      {directionDeg === null ? (
        <Circle r={4} fill={colors.inactive} />
      ) : (
        <Path d="M0 21L-9-15 0-9 9-15z" transform={`rotate(${directionDeg})`} fill={colors.primary} />
      )}
    </Svg>
  );
}
