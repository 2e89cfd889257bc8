import {useWindowDimensions} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

const NARROWEST_SCREEN_WIDTH = 320;

/**
 * True when the text is too large for a side-by-side layout that needs `minScreenWidth` points at a font scale of 1.
 * Such a layout then stacks vertically.
 */
export function useIsLargeText(minScreenWidth = NARROWEST_SCREEN_WIDTH): boolean {
  return useSafeAreaFrame().width / useWindowDimensions().fontScale < minScreenWidth;
}
