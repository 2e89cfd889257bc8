import type {ReactNode} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {GradientPath} from 'components/artwork/GradientPath';
import {getCirclePath} from 'components/artwork/paths';

const RADIUS = 23;
const CRATERS_PATH = [
  getCirclePath(-7, -9, 4.5),
  getCirclePath(9, -3, 3),
  getCirclePath(2, 11, 5.5),
  getCirclePath(-13, 6, 2.5),
].join('');

/** The lit area lies between a half circle on the sunward side and the terminator, which is a half ellipse. */
function getLitPath(phaseFraction: number): string {
  const isWaxing = phaseFraction < 0.5;
  const terminatorRadius = RADIUS * Math.cos(2 * Math.PI * phaseFraction);
  const isCrescent = terminatorRadius > 0;
  const limb = `A${RADIUS} ${RADIUS} 0 0 ${isWaxing ? 1 : 0} 0 ${RADIUS}`;
  const terminator = `A${Math.abs(terminatorRadius).toFixed(2)} ${RADIUS} 0 0 ${isWaxing === isCrescent ? 0 : 1} 0 ${-RADIUS}`;
  return `M0 ${-RADIUS}${limb}${terminator}z`;
}

interface MoonDiscProps {
  /** 0 is new moon and 0.5 is full moon. */
  phaseFraction: number;
}

/** The moon as seen from the northern hemisphere. */
export function MoonDisc({phaseFraction}: MoonDiscProps): ReactNode {
  return (
    <Svg aria-hidden width={48} height={48} viewBox="-24 -24 48 48">
      <Circle r={RADIUS} fill="#2A3F69" />
      <GradientPath d={getLitPath(phaseFraction)} colors={['#F8EDC4', '#E9D596']} />
      <Path d={CRATERS_PATH} fill="#142D56" opacity={0.1} />
    </Svg>
  );
}
