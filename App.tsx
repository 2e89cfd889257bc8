import {QueryClientProvider} from '@tanstack/react-query';
import {useFonts} from 'expo-font';
import {type ReactNode, useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {AppShell} from 'components/screens/navigation/AppShell';
import {NativeViewsContext} from 'hooks/useNativeViews';
import {RuntimeContext} from 'hooks/useRuntime';
import {loadRuntime, type Runtime} from 'runtime';
import type {DeviceServices} from 'services/deviceServices';
import type {NativeViews} from 'services/nativeViews';
import {FONT_ASSETS, ThemeProvider} from 'theme';

export interface AppProps {
  services: DeviceServices;
  nativeViews: NativeViews;
}

export function App({services, nativeViews}: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    void loadRuntime(services).then(setRuntime);
  }, [services]);

  // The splash screen covers this wait. After a font error the app runs with the system font.
  if (!runtime || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <NativeViewsContext value={nativeViews}>
            <QueryClientProvider client={runtime.queryClient}>
              <ThemeProvider>
                <AppShell />
              </ThemeProvider>
            </QueryClientProvider>
          </NativeViewsContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
