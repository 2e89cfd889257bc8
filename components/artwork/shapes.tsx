import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';

import {type GradientColors, GradientPath} from 'components/artwork/GradientPath';
import {BOLT_PATH, CLOUD_PATH, CRESCENT_PATH, SUN_PATH, SUN_RAYS_PATH} from 'components/artwork/paths';
import {SUN_COLORS} from 'theme';

/** The center of a shape in the parent's coordinates, and its scale factor. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
}

const MOON_COLORS: GradientColors = ['#F7DF8C', '#DFAE35'];
const BOLT_COLORS: GradientColors = ['#FFE066', '#FFA216'];

export function getTransform({x, y, scale = 1}: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

interface SunProps extends Placement {
  colors?: GradientColors;
  hasRays?: boolean;
}

export function Sun({colors = SUN_COLORS, hasRays, ...placement}: SunProps): ReactNode {
  return (
    <G transform={getTransform(placement)}>
      {hasRays && <Path d={SUN_RAYS_PATH} stroke={colors[1]} strokeWidth={2.6} strokeLinecap="round" />}
      <GradientPath d={SUN_PATH} colors={colors} />
    </G>
  );
}

export function Crescent(placement: Placement): ReactNode {
  return <GradientPath d={CRESCENT_PATH} colors={MOON_COLORS} transform={getTransform(placement)} />;
}

interface CloudProps extends Placement {
  colors: GradientColors;
  opacity?: number;
}

export function Cloud({colors, opacity, ...placement}: CloudProps): ReactNode {
  return <GradientPath d={CLOUD_PATH} colors={colors} opacity={opacity} transform={getTransform(placement)} />;
}

export function Bolt(placement: Placement): ReactNode {
  return <GradientPath d={BOLT_PATH} colors={BOLT_COLORS} transform={getTransform(placement)} />;
}
