import type {ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import type {AlertAppearance} from 'components/alerts/alertAppearance';
import {HorizontalStack, Icon, ScreenStatusBar, Touchable} from 'components/core';
import {Typography} from 'components/text';
import {useRootNavigation} from 'hooks/useRootNavigation';
import {MIN_TOUCH_SIZE, useTheme} from 'theme';

const BACK_ICON = Platform.OS === 'android' ? 'arrow-back' : 'chevron-back';
const SHARE_ICON = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';
/** The bar does not scroll, so its text grows less than the content's. */
const MAX_FONT_SCALE = 1.3;

interface AlertTopBarProps extends AlertAppearance {
  onShare?: () => void;
}

export function AlertTopBar({background, foreground: color, icon, label, onShare}: AlertTopBarProps): ReactNode {
  const navigation = useRootNavigation();
  const hasLightText = color === useTheme().colors.onInverse;
  return (
    <SafeAreaView edges={['top']} style={[styles.bar, {backgroundColor: background}]}>
      <ScreenStatusBar style={hasLightText ? 'light' : 'dark'} />
      <Touchable aria-label="Back" onPress={() => navigation.goBack()} style={styles.button}>
        <Icon name={BACK_ICON} size={26} style={{color}} />
      </Touchable>
      <HorizontalStack flex={1} gap={6} justify="center">
        <Icon name={icon} size={18} style={{color}} />
        <Typography weight="black" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE} style={{color}}>
          {label}
        </Typography>
      </HorizontalStack>
      {onShare ? (
        <Touchable aria-label="Share alert" onPress={onShare} style={styles.button}>
          <Icon name={SHARE_ICON} size={24} style={{color}} />
        </Touchable>
      ) : (
        <View style={styles.button} />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4, paddingBottom: 4},
  button: {width: MIN_TOUCH_SIZE, alignItems: 'center'},
});
