import type {ViewStyle} from 'react-native';

import {FLOATING_SHADOW, MIN_TOUCH_SIZE, useTheme} from 'theme';

/** At a larger text size, the capsules would hide the map of a small phone. */
export const CAPSULE_MAX_FONT_SCALE = 1.5;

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
