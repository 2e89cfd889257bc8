import {LinearGradient} from 'expo-linear-gradient';
import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle, Path} from 'react-native-svg';

import {Cloud} from 'components/artwork/shapes';
import {createDriftAnimation, SkyLayer} from 'components/artwork/SkyLayer';
import {VaneMark} from 'components/artwork/VaneMark';
import {SKY_GRADIENTS, useTheme} from 'theme';

const CLOUD_ANIMATION = createDriftAnimation(-14, 8000);
const CLOUD_COLORS = ['#FFFFFF', '#FFFFFF'] as const;

function SceneSvg({children}: PropsWithChildren): ReactNode {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="-195 -150 390 280"
      preserveAspectRatio="xMidYMax meet"
      style={styles.layer}>
      {children}
    </Svg>
  );
}

/** The weather vane on a hill. It takes the height that the screen's text leaves. */
export function WelcomeScene(): ReactNode {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <LinearGradient
      aria-hidden
      colors={SKY_GRADIENTS.clear[isDark ? 'twilight' : 'day']}
      locations={[0, 0.6, 1]}
      style={{flexGrow: 1, minHeight: insets.top + 140}}>
      <SkyLayer animation={CLOUD_ANIMATION}>
        <SceneSvg>
          <Cloud x={-126} y={-44} scale={1.8} colors={CLOUD_COLORS} opacity={0.35} />
          <Cloud x={146} y={58} scale={2} colors={CLOUD_COLORS} opacity={0.55} />
        </SceneSvg>
      </SkyLayer>
      <SceneSvg>
        <Circle r={100} fill="#FFFFFF" opacity={0.09} />
        <VaneMark x={0} y={0} />
      </SceneSvg>
      <Svg width="100%" height={30} viewBox="0 0 390 30" preserveAspectRatio="none" style={[styles.layer, styles.hill]}>
        <Path d="M0 28C70 4 130-2 200 2S330 12 390 12V30H0z" fill={colors.background} />
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute'},
  hill: {bottom: -1},
});
