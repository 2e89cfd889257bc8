import {memo, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import type {CSSAnimationProperties} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {type ConditionDrawing, getConditionDrawing} from 'components/artwork/conditionDrawings';
import type {GradientColors} from 'components/artwork/GradientPath';
import {LineSymbolShape} from 'components/artwork/LineSymbolShape';
import {ParticleRow} from 'components/artwork/ParticleRow';
import {Cloud, Crescent, Sun} from 'components/artwork/shapes';
import {createDriftAnimation, createPulseAnimation, SkyLayer} from 'components/artwork/SkyLayer';
import {HOT_SUN_COLORS, SUN_COLORS} from 'theme';
import type {ConditionCode, Daylight} from 'types/condition';

const CLOUD_COLORS: Record<Daylight, GradientColors> = {
  day: ['#FFFFFF', '#DFE9F7'],
  twilight: ['#FFE9E0', '#D6A9C0'],
  night: ['#AEBAD6', '#7180A8'],
};
const DARK_CLOUD_COLORS: Record<Daylight, GradientColors> = {
  day: ['#B4BED2', '#75829F'],
  twilight: ['#AFA2C0', '#74668E'],
  night: ['#7A86AA', '#4A5478'],
};

const HALO_ANIMATION = createPulseAnimation(0.45, 4000);
const BACK_CLOUD_ANIMATION = createDriftAnimation(8, 9000);
const FRONT_CLOUD_ANIMATION = createDriftAnimation(-8, 7000);
const PARTICLES_ANIMATION = createPulseAnimation(0.55, 1800);

interface SceneLayerProps extends PropsWithChildren {
  animation: CSSAnimationProperties;
}

function SceneSvg({children}: PropsWithChildren): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="-90 -90 180 180" style={{position: 'absolute'}}>
      {children}
    </Svg>
  );
}

function SceneLayer({animation, children}: SceneLayerProps): ReactNode {
  return (
    <SkyLayer animation={animation}>
      <SceneSvg>{children}</SceneSvg>
    </SkyLayer>
  );
}

interface ScenePartProps {
  drawing: ConditionDrawing;
  daylight: Daylight;
}

function SunOrMoon({drawing, daylight}: ScenePartProps): ReactNode {
  const center = drawing.cloud ? {x: -6, y: -8} : {x: 0, y: 0};
  const sunColors = drawing.sun === 'hot' || daylight === 'twilight' ? HOT_SUN_COLORS : SUN_COLORS;
  const haloOpacity = daylight === 'night' ? 0.05 : 0.11;
  return (
    <>
      <SceneLayer animation={HALO_ANIMATION}>
        {[80, 60].map(radius => (
          <Circle key={radius} cx={center.x} cy={center.y} r={radius} fill="#FFFFFF" opacity={haloOpacity} />
        ))}
      </SceneLayer>
      <SceneSvg>
        {daylight === 'night' ? (
          <Crescent scale={2.7} {...center} />
        ) : (
          <Sun scale={4.2} colors={sunColors} {...center} />
        )}
      </SceneSvg>
    </>
  );
}

function Clouds({drawing: {sun, cloud, particles}, daylight}: ScenePartProps): ReactNode {
  const colors = (cloud === 'dark' ? DARK_CLOUD_COLORS : CLOUD_COLORS)[daylight];
  const frontCloud = sun
    ? {x: 26, y: particles ? 12 : 26, scale: cloud === 'small' ? 2.2 : 2.9}
    : {x: 10, y: particles ? -6 : 4, scale: 3.3};
  const backCloud = sun ? {x: -56, y: 20, scale: 1.4} : {x: -40, y: frontCloud.y - 16, scale: 2.3};
  return (
    <>
      <SceneLayer animation={BACK_CLOUD_ANIMATION}>
        <Cloud colors={colors} opacity={0.55} {...backCloud} />
      </SceneLayer>
      <SceneLayer animation={FRONT_CLOUD_ANIMATION}>
        <Cloud colors={colors} {...frontCloud} />
      </SceneLayer>
      {particles && (
        <SceneLayer animation={PARTICLES_ANIMATION}>
          <ParticleRow
            particles={particles}
            x={frontCloud.x - 4}
            y={frontCloud.y + frontCloud.scale * 12 + 15}
            scale={2.3}
            color="#CFE8FF"
          />
        </SceneLayer>
      )}
    </>
  );
}

interface SkySceneProps {
  condition: ConditionCode | null;
  daylight: Daylight;
  size: number;
}

/** The large, gently moving picture of a condition. */
export const SkyScene = memo(function SkyScene({condition, daylight, size}: SkySceneProps): ReactNode {
  const drawing = getConditionDrawing(condition);
  const {sun, cloud, symbol} = drawing;
  return (
    <View aria-hidden style={{width: size, height: size}}>
      {sun && <SunOrMoon drawing={drawing} daylight={daylight} />}
      {cloud && <Clouds drawing={drawing} daylight={daylight} />}
      {symbol && (
        <SceneLayer animation={BACK_CLOUD_ANIMATION}>
          <LineSymbolShape
            symbol={symbol}
            x={-4}
            y={sun || cloud ? 62 : 0}
            scale={sun || cloud ? 2.8 : 3.2}
            strokeWidth={2}
            color="rgba(255, 255, 255, 0.75)"
          />
        </SceneLayer>
      )}
    </View>
  );
});
