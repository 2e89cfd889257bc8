import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig} from 'react-native-toast-message';

import {Notice} from 'components/content/Notice';
import {BUTTON_RADIUS, CARD_GAP, FLOATING_SHADOW, SCREEN_MARGIN, TAB_BAR_HEIGHT} from 'theme';

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  message: ({text1 = '', isVisible}) => (
    <View
      aria-hidden={!isVisible}
      style={{
        alignSelf: 'stretch',
        marginHorizontal: SCREEN_MARGIN,
        borderRadius: BUTTON_RADIUS,
        boxShadow: FLOATING_SHADOW,
      }}>
      <Notice icon="alert-circle-outline" message={text1} />
    </View>
  ),
};

/** Renders the messages of `showToast`. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_HEIGHT + CARD_GAP}
    />
  );
}
