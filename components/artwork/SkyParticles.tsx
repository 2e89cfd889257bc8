import type {ReactNode} from 'react';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';

import {getCirclePath} from 'components/artwork/paths';
import {createPulseAnimation, SkyLayer} from 'components/artwork/SkyLayer';

/** A particle pattern repeats at this height, so a layer that has fallen by it looks as it did at the start. */
const TILE_HEIGHT = 240;
const TILE_OFFSETS = [0, 1, 2, 3, 4].map(index => index * TILE_HEIGHT);

/** Returns evenly scattered points from the R2 low-discrepancy sequence. Each value is between 0 and 1. */
function getScatteredPoints(count: number, firstIndex: number): {x: number; y: number; size: number}[] {
  return Array.from({length: count}, (_, offset) => firstIndex + offset).map(index => ({
    x: (index * 0.754_877_7 + Math.sin(index) * 0.04) % 1,
    y: (index * 0.569_840_3) % 1,
    size: (index * 0.618_034) % 1,
  }));
}

function createFallAnimation(durationMs: number): CSSAnimationProperties {
  return {
    animationName: {from: {transform: [{translateY: -TILE_HEIGHT}]}, to: {transform: [{translateY: 0}]}},
    animationDuration: durationMs,
    animationTimingFunction: 'linear',
  };
}

/** Each effect has a near layer and a far layer, which moves more slowly. */
const RAIN_ANIMATIONS = [createFallAnimation(1100), createFallAnimation(1700)];
const SNOW_ANIMATIONS = [createFallAnimation(9000), createFallAnimation(15_000)];
const STAR_ANIMATIONS = [createPulseAnimation(0.35, 2600), createPulseAnimation(0.5, 4100)];
const PARTICLES_PER_TILE = 18;

interface ParticleEffect {
  animations: CSSAnimationProperties[];
  tileOffsets: number[];
  opacity: number;
  /** The left edge as a fraction of the width. A dot behind the text would read as a decimal point. */
  minX: number;
  getPath: (x: number, y: number, size: number) => string;
}

const EFFECTS = {
  rain: {
    animations: RAIN_ANIMATIONS,
    tileOffsets: TILE_OFFSETS,
    opacity: 0.26,
    minX: 0,
    getPath: (x, y, size) => `M${x} ${y}h1.4v${10 + size * 12}h-1.4z`,
  },
  snow: {
    animations: SNOW_ANIMATIONS,
    tileOffsets: TILE_OFFSETS,
    opacity: 0.7,
    minX: 0.55,
    getPath: (x, y, size) => getCirclePath(x, y, 1.2 + size * 1.6),
  },
  stars: {
    animations: STAR_ANIMATIONS,
    tileOffsets: [0],
    opacity: 0.7,
    minX: 0.45,
    getPath: (x, y, size) => getCirclePath(x, y, 0.5 + size * 0.8),
  },
} satisfies Record<string, ParticleEffect>;

export type ParticleEffectName = keyof typeof EFFECTS;

interface SkyParticlesProps {
  effect: ParticleEffectName;
  width: number;
}

export function SkyParticles({effect, width}: SkyParticlesProps): ReactNode {
  const {animations, tileOffsets, opacity, minX, getPath}: ParticleEffect = EFFECTS[effect];
  return animations.map((animation, layerIndex) => {
    const points = getScatteredPoints(PARTICLES_PER_TILE, 1 + layerIndex * PARTICLES_PER_TILE);
    const path = tileOffsets
      .flatMap(offset =>
        points.map(({x, y, size}) => getPath((minX + x * (1 - minX)) * width, y * TILE_HEIGHT + offset, size)),
      )
      .join('');
    return (
      <SkyLayer key={layerIndex} animation={animation}>
        <Svg width={width} height={TILE_HEIGHT * tileOffsets.length}>
          <Path d={path} fill="#FFFFFF" opacity={opacity / (1 + layerIndex * 0.7)} />
        </Svg>
      </SkyLayer>
    );
  });
}
