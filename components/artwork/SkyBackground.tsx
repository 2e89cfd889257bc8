import {LinearGradient} from 'expo-linear-gradient';
import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import Svg, {Path} from 'react-native-svg';

import {getConditionDrawing} from 'components/artwork/conditionDrawings';
import {type ParticleEffectName, SkyParticles} from 'components/artwork/SkyParticles';
import {type SkyGradient, useTheme} from 'theme';
import type {ConditionCode, Daylight} from 'types/condition';

/** The sky extends this far below its parent, behind the first cards, and fades into the screen's background. */
const HORIZON_HEIGHT = 380;
/** The hills rise this far into the parent. */
const HILLS_HEIGHT = 44;

const FAR_HILLS_PATH = 'M0 44C50 14 90 22 140 34S220 0 270 4 350 40 400 24V300H0z';
const NEAR_HILLS_PATH = 'M0 70C60 50 110 78 180 62S290 26 340 40 390 56 400 54V300H0z';

function getParticleEffect(condition: ConditionCode | null, daylight: Daylight): ParticleEffectName | null {
  const {sun, particles} = getConditionDrawing(condition);
  if (particles) {
    return particles.includes('raindrop') ? 'rain' : 'snow';
  }
  return daylight === 'night' && (sun || condition === 'cold') ? 'stars' : null;
}

interface SkyBackgroundProps {
  gradient: SkyGradient;
  condition: ConditionCode | null;
  daylight: Daylight;
}

/** Fills its parent with the sky of a condition. */
export const SkyBackground = memo(function SkyBackground({
  gradient,
  condition,
  daylight,
}: SkyBackgroundProps): ReactNode {
  const {colors, isDark} = useTheme();
  const {width} = useSafeAreaFrame();
  const [topColor, middleColor, horizonColor] = gradient;
  const effect = getParticleEffect(condition, daylight);
  return (
    <View aria-hidden style={[styles.sky, {backgroundColor: middleColor}]}>
      <LinearGradient colors={[topColor, middleColor]} style={{flex: 1}} />
      {/* A pale horizon would turn gray as it fades into a dark background. */}
      <LinearGradient
        colors={[middleColor, isDark ? topColor : horizonColor]}
        locations={[0, 0.45]}
        style={{height: HORIZON_HEIGHT}}
      />
      <Svg
        width="100%"
        height={HORIZON_HEIGHT + HILLS_HEIGHT}
        viewBox="0 0 400 300"
        preserveAspectRatio="none"
        style={styles.bottom}>
        <Path d={FAR_HILLS_PATH} fill="#FFFFFF" opacity={0.05} />
        <Path d={NEAR_HILLS_PATH} fill="#FFFFFF" opacity={0.08} />
      </Svg>
      {effect && <SkyParticles effect={effect} width={width} />}
      <LinearGradient colors={[`${colors.background}00`, colors.background]} style={[styles.bottom, styles.fade]} />
    </View>
  );
});

const styles = StyleSheet.create({
  sky: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -HORIZON_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  bottom: {position: 'absolute', left: 0, right: 0, bottom: 0},
  fade: {height: HORIZON_HEIGHT * 0.75},
});
