import {notificationAsync, NotificationFeedbackType, selectionAsync} from 'expo-haptics';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {Linking, Share} from 'react-native';

import type {SystemActions} from 'services/deviceServices';
import {logger} from 'utils/logger';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

function logFailure(actionName: keyof SystemActions, action: Promise<unknown>): void {
  action.catch(() => logger.warn(`System action "${actionName}" failed.`));
}

export const nativeSystem: SystemActions = {
  openSettings: () => logFailure('openSettings', Linking.openSettings()),
  openUrl: url => logFailure('openUrl', Linking.openURL(url)),
  shareText: message => logFailure('shareText', Share.share({message})),
  playHaptic: kind => logFailure('playHaptic', HAPTICS[kind]()),
  hideSplashScreen,
};
