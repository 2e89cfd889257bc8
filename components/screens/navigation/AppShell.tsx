import {NavigationContainer, type Theme as NavigationTheme} from '@react-navigation/native';
import {type ReactNode, useMemo, useState} from 'react';

import {ToastHost} from 'components/content/ToastHost';
import {RootNavigator} from 'components/screens/navigation/RootNavigator';
import {useAutomaticRefresh} from 'hooks/useAutomaticRefresh';
import {useNotificationEffects} from 'hooks/useNotificationEffects';
import {useNotificationTaps} from 'hooks/useNotificationTaps';
import {useOfflineAnnouncement} from 'hooks/useOfflineAnnouncement';
import {useServices} from 'hooks/useRuntime';
import {useStorageRecovery} from 'hooks/useStorageRecovery';
import {FONT_FAMILIES, type Theme, useTheme} from 'theme';

function getNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  const {primary, background, surface, text, border, danger} = colors;
  return {
    dark: isDark,
    colors: {primary, background, text, border, card: surface, notification: danger},
    fonts: {
      regular: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal'},
      medium: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
      bold: {fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal'},
      heavy: {fontFamily: FONT_FAMILIES.black, fontWeight: 'normal'},
    },
  };
}

/** Runs the app-wide effects. It has no children, so their subscriptions re-render nothing else. */
function AppEffects(): ReactNode {
  useAutomaticRefresh();
  useNotificationEffects();
  useOfflineAnnouncement();
  useStorageRecovery();
  return null;
}

function NotificationTapHandler(): ReactNode {
  useNotificationTaps();
  return null;
}

export function AppShell(): ReactNode {
  const {system} = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme]);
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  function handleReady(): void {
    setIsNavigationReady(true);
    system.hideSplashScreen();
  }

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{enabled: false}} onReady={handleReady}>
      <RootNavigator />
      <ToastHost />
      <AppEffects />
      {isNavigationReady && <NotificationTapHandler />}
    </NavigationContainer>
  );
}
