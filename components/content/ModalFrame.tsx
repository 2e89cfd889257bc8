import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, StyleSheet, type ViewStyle} from 'react-native';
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
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={{flex: 1, justifyContent: justify, paddingTop: insets.top, backgroundColor: colors.scrim}}>
        <Pressable accessible={false} focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
