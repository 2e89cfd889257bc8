import {memo, type ReactNode} from 'react';
import Svg, {G} from 'react-native-svg';

import {type ConditionDrawing, getConditionDrawing} from 'components/artwork/conditionDrawings';
import type {GradientColors} from 'components/artwork/GradientPath';
import {LineSymbolShape} from 'components/artwork/LineSymbolShape';
import {ParticleRow} from 'components/artwork/ParticleRow';
import {Cloud, Crescent, getTransform, type Placement, Sun} from 'components/artwork/shapes';
import {HOT_SUN_COLORS, SUN_COLORS} from 'theme';
import type {ConditionCode} from 'types/condition';

const CLOUD_COLORS: GradientColors = ['#D3DDEC', '#A1B2CC'];
const BACK_CLOUD_COLORS: GradientColors = ['#A9B7CD', '#8797B2'];
const DARK_CLOUD_COLORS: GradientColors = ['#9AA8C0', '#66758F'];

const SUN_BEHIND_CLOUD: Placement = {x: -8, y: -7, scale: 0.76};
const FULL_CLOUD: Placement = {x: 0, y: 0, scale: 1.12};
/** With particles or a symbol below them, the sun and the clouds move up and shrink. */
const UPPER_PART: Placement = {x: 0, y: -6, scale: 0.84};

interface SunAndCloudsProps extends Pick<ConditionDrawing, 'sun' | 'cloud'> {
  isDaytime: boolean;
}

function getSunPlacement(cloud: ConditionDrawing['cloud']): Placement {
  if (!cloud) {
    return {x: 0, y: 0, scale: 1.05};
  }
  return cloud === 'small' ? {x: -3, y: -3, scale: 0.95} : SUN_BEHIND_CLOUD;
}

function getCloudPlacement({sun, cloud}: ConditionDrawing): Placement {
  if (cloud === 'small') {
    return {x: 7, y: 9, scale: 0.78};
  }
  return sun || cloud === 'double' ? {x: 2, y: 4} : FULL_CLOUD;
}

function SunAndClouds({sun, cloud, isDaytime}: SunAndCloudsProps): ReactNode {
  return (
    <>
      {sun && isDaytime && (
        <Sun hasRays colors={sun === 'hot' ? HOT_SUN_COLORS : SUN_COLORS} {...getSunPlacement(cloud)} />
      )}
      {sun && !isDaytime && <Crescent {...getSunPlacement(cloud)} />}
      {cloud === 'double' && <Cloud x={-8} y={-4} scale={0.78} colors={BACK_CLOUD_COLORS} />}
      {cloud && (
        <Cloud colors={cloud === 'dark' ? DARK_CLOUD_COLORS : CLOUD_COLORS} {...getCloudPlacement({sun, cloud})} />
      )}
    </>
  );
}

interface ConditionIconProps {
  condition: ConditionCode | null;
  isDaytime?: boolean;
  size?: number;
}

export const ConditionIcon = memo(function ConditionIcon({
  condition,
  isDaytime = true,
  size = 32,
}: ConditionIconProps): ReactNode {
  const {sun, cloud, particles, symbol} = getConditionDrawing(condition);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-25 -25 50 50">
      <G transform={particles || symbol ? getTransform(UPPER_PART) : undefined}>
        <SunAndClouds sun={sun} cloud={cloud} isDaytime={isDaytime} />
      </G>
      {particles && <ParticleRow particles={particles} x={0} y={14} />}
      {symbol && <LineSymbolShape symbol={symbol} x={0} y={sun || cloud ? 15 : 0} />}
    </Svg>
  );
});
