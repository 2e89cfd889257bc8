import type {ReactNode} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import type {Particle} from 'components/artwork/conditionDrawings';
import {SNOWFLAKE_PATH} from 'components/artwork/paths';
import {Bolt, getTransform, type Placement} from 'components/artwork/shapes';

const PARTICLE_RENDERERS: Record<Particle, (color?: string) => ReactNode> = {
  raindrop: (color = '#2F8FF5') => <Path d="M1.2-3.2l-2.4 6.4" stroke={color} strokeWidth={3} strokeLinecap="round" />,
  snowflake: (color = '#4FA3F7') => <Path d={SNOWFLAKE_PATH} stroke={color} strokeWidth={1.6} strokeLinecap="round" />,
  pellet: (color = '#8C9BF0') => <Circle r={2.6} fill={color} />,
  ice: (color = '#B47BEA') => <Path d="M0-4.6L3.2 0 0 4.6-3.2 0z" fill={color} />,
  bolt: () => <Bolt x={0} y={-4.5} />,
};

interface ParticleRowProps extends Placement {
  particles: readonly [Particle, Particle, Particle];
  /** Replaces the particles' own colors. Lightning stays yellow. */
  color?: string;
}

/** The precipitation below a cloud. */
export function ParticleRow({particles, color, ...placement}: ParticleRowProps): ReactNode {
  return (
    <G transform={getTransform(placement)}>
      {particles.map((particle, index) => (
        <G key={index} transform={getTransform({x: (index - 1) * 10.5, y: index === 1 ? 3 : 0})}>
          {PARTICLE_RENDERERS[particle](color)}
        </G>
      ))}
    </G>
  );
}
