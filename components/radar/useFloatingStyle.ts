import type {ViewStyle} from 'react-native';

import {FLOATING_SHADOW, MIN_TOUCH_SIZE, useTheme} from 'theme';

/** Returns the style of a round button or capsule above the map. */
export function useFloatingStyle(): ViewStyle {
  const {colors} = useTheme();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    boxShadow: FLOATING_SHADOW,
  };
}
