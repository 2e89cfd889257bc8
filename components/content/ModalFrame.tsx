import {useNavigation} from '@react-navigation/native';
import {type PropsWithChildren, type ReactNode, useEffect} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet, type ViewStyle} from 'react-native';
import Animated, {css} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from 'theme';

interface ModalFrameProps extends PropsWithChildren {
  justify: ViewStyle['justifyContent'];
  onClose: () => void;
}

/** A scrim that keeps `children` above the keyboard. A tap on it, Android back and the escape gesture close it. */
export function ModalFrame({justify, onClose, children}: ModalFrameProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  // A native modal would stay in front of the screen that a tapped warning opens.
  useEffect(() => navigation.addListener('blur', () => onClose()), [navigation, onClose]);

  // The modal has no native animation, because iOS can drop a navigation that begins during an animated dismissal.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <Animated.View style={[styles.scrim, {backgroundColor: colors.scrim}]}>
        <KeyboardAvoidingView
          behavior="padding"
          onAccessibilityEscape={onClose}
          style={{flex: 1, justifyContent: justify, paddingTop: insets.top}}>
          <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
          {children}
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const styles = css.create({
  scrim: {flex: 1, animationName: {from: {opacity: 0}, to: {opacity: 1}}, animationDuration: '150ms'},
});
