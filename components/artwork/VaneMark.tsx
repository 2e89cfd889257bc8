import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';

import {VANE_ARROW_PATH, VANE_FRAME_PATH} from 'components/artwork/paths';
import {getTransform, type Placement, Sun} from 'components/artwork/shapes';

/** The app's mark: a weather vane in front of the sun. It belongs inside an `Svg`. */
export function VaneMark(placement: Placement): ReactNode {
  return (
    <G transform={getTransform(placement)}>
      <Sun x={0} y={0} scale={5.5} />
      <Path d={VANE_FRAME_PATH} stroke="#FFFFFF" strokeWidth={5.5} strokeLinecap="round" />
      <Path d={VANE_ARROW_PATH} fill="#FFFFFF" stroke="#FFFFFF" strokeWidth={5.5} strokeLinejoin="round" />
    </G>
  );
}
