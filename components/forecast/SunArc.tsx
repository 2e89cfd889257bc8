import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {GradientPath} from 'components/artwork/GradientPath';
import {Crescent, Sun} from 'components/artwork/shapes';
import {SUN_COLORS, useTheme} from 'theme';

const WIDTH = 320;
const HEIGHT = 76;
const HORIZON_Y = 66;
const SUNRISE_X = 20;
const ARC_WIDTH = WIDTH - 2 * SUNRISE_X;
const ARC_HEIGHT = 52;

function getArcPoint(progress: number): {x: number; y: number} {
  return {x: SUNRISE_X + ARC_WIDTH * progress, y: HORIZON_Y - 4 * ARC_HEIGHT * progress * (1 - progress)};
}

/** Returns the parabola from sunrise to `progress` as one quadratic Bézier curve. */
function getArcPath(progress: number): string {
  const control = {x: SUNRISE_X + (ARC_WIDTH * progress) / 2, y: HORIZON_Y - 2 * ARC_HEIGHT * progress};
  const end = getArcPoint(progress);
  return `M${SUNRISE_X} ${HORIZON_Y}Q${control.x} ${control.y} ${end.x} ${end.y}`;
}

interface SunArcProps {
  /** 0 at sunrise and 1 at sunset. Null while the sun is down. */
  progress: number | null;
}

export function SunArc({progress}: SunArcProps): ReactNode {
  const {colors} = useTheme();
  const [, sunColor] = SUN_COLORS;
  const sun = getArcPoint(progress ?? 0);
  return (
    <View aria-hidden style={{aspectRatio: WIDTH / HEIGHT, width: '100%', marginVertical: -6}}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={`M0 ${HORIZON_Y}H${WIDTH}`} stroke={colors.border} strokeWidth={1.5} />
        <Path d={getArcPath(1)} fill="none" stroke={colors.inactive} strokeWidth={2} strokeDasharray="3 5" />
        {progress === null ? (
          <Crescent x={WIDTH / 2} y={HORIZON_Y - ARC_HEIGHT / 2 + 2} scale={0.9} />
        ) : (
          <>
            <GradientPath
              d={`${getArcPath(progress)}V${HORIZON_Y}z`}
              colors={[sunColor, colors.surface]}
              opacity={0.35}
            />
            <Path d={getArcPath(progress)} fill="none" stroke={sunColor} strokeWidth={3} strokeLinecap="round" />
            <Circle cx={sun.x} cy={sun.y} r={13} fill={sunColor} opacity={0.18} />
            <Sun scale={0.9} {...sun} />
          </>
        )}
      </Svg>
    </View>
  );
}
