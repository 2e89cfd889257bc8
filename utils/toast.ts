import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

/** Shows `message` above the tab bar and announces it to screen readers. */
export function showToast(message: string): void {
  Toast.show({type: 'message', text1: message});
  AccessibilityInfo.announceForAccessibility(message);
}
