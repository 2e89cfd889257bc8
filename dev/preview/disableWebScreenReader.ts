import {AccessibilityInfo, Platform} from 'react-native';

/** react-native-web always reports a screen reader, under which the radar would start paused. */
export function disableWebScreenReader(): void {
  if (Platform.OS === 'web') {
    AccessibilityInfo.isScreenReaderEnabled = () => Promise.resolve(false);
  }
}
