import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import Animated, {css, useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from 'components/content/IconButton';
import {ModalFrame} from 'components/content/ModalFrame';
import {HorizontalStack} from 'components/core';
import {Typography} from 'components/text';
import {useTheme} from 'theme';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. iOS cannot present a modal while another is being dismissed, so a
 * flow with several steps changes the content of one sheet.
 */
export function Sheet({title, onClose, children}: SheetProps): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <ModalFrame justify="flex-end" onClose={onClose}>
      <Animated.View style={[styles.sheet, {backgroundColor: colors.surface}, !isMotionReduced && styles.slideIn]}>
        <HorizontalStack
          align="flex-start"
          justify="space-between"
          style={{paddingLeft: 20, paddingRight: 8, paddingTop: 12}}>
          <Typography role="heading" variant="heading" style={{paddingVertical: 10}}>
            {title}
          </Typography>
          <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
        </HorizontalStack>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{paddingHorizontal: 20, paddingBottom: insets.bottom + 12}}>
          {children}
        </ScrollView>
      </Animated.View>
    </ModalFrame>
  );
}

const styles = css.create({
  sheet: {flexShrink: 1, marginTop: 24, borderTopLeftRadius: 24, borderTopRightRadius: 24},
  slideIn: {
    animationName: {from: {transform: [{translateY: 120}]}, to: {transform: [{translateY: 0}]}},
    animationDuration: '220ms',
    animationTimingFunction: 'ease-out',
  },
});
