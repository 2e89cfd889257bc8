import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactNode, useState} from 'react';

import {StatusBarContext, type StatusBarOverride} from 'components/core';
import {AddLocationScreen} from 'components/screens/AddLocationScreen';
import {AirQualityScreen} from 'components/screens/AirQualityScreen';
import {AlertDetailScreen} from 'components/screens/AlertDetailScreen';
import {AlertNotificationsScreen} from 'components/screens/AlertNotificationsScreen';
import {BriefingEditorScreen} from 'components/screens/BriefingEditorScreen';
import {DayDetailScreen} from 'components/screens/DayDetailScreen';
import {DiscussionScreen} from 'components/screens/DiscussionScreen';
import {FirstRunScreen} from 'components/screens/FirstRunScreen';
import {LicensesScreen} from 'components/screens/LicensesScreen';
import {renderScreenBoundary} from 'components/screens/navigation/screenBoundary';
import {TabNavigator} from 'components/screens/navigation/TabNavigator';
import {PrivacyScreen} from 'components/screens/PrivacyScreen';
import {SettingsScreen} from 'components/screens/SettingsScreen';
import {StationsScreen} from 'components/screens/StationsScreen';
import {useIsFirstRun} from 'hooks/useIsFirstRun';
import type {RootStackParamList} from 'routes';
import {FONT_FAMILIES, useTheme} from 'theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const {colors, isDark} = useTheme();
  const [statusBarOverride, setStatusBarOverride] = useState<StatusBarOverride | null>(null);
  const isFirstRun = useIsFirstRun();
  return (
    <Stack.Navigator
      initialRouteName={isFirstRun ? 'FirstRun' : 'Tabs'}
      layout={({children}) => <StatusBarContext value={setStatusBarOverride}>{children}</StatusBarContext>}
      screenLayout={renderScreenBoundary}
      screenOptions={{
        statusBarStyle: statusBarOverride?.style ?? (isDark ? 'light' : 'dark'),
        headerBackButtonDisplayMode: 'minimal',
        headerBackTitle: 'Back',
        headerShadowVisible: false,
        headerStyle: {backgroundColor: colors.background},
        headerTintColor: colors.primary,
        headerTitleAlign: 'center',
        headerTitleStyle: {fontFamily: FONT_FAMILIES.black, fontSize: 17, color: colors.text},
      }}>
      <Stack.Group screenOptions={{headerShown: false}}>
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        <Stack.Screen name="Tabs" component={TabNavigator} options={{animation: 'fade'}} />
        <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
      </Stack.Group>
      <Stack.Screen name="DayDetail" component={DayDetailScreen} options={{title: 'Forecast'}} />
      <Stack.Screen name="AirQuality" component={AirQualityScreen} options={{title: 'Air quality'}} />
      <Stack.Screen name="Discussion" component={DiscussionScreen} options={{title: 'Forecast discussion'}} />
      <Stack.Screen name="Stations" component={StationsScreen} options={{title: 'Weather station'}} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen
        name="AlertNotifications"
        component={AlertNotificationsScreen}
        options={{title: 'Alert notifications'}}
      />
      <Stack.Screen name="Privacy" component={PrivacyScreen} options={{title: 'Privacy statement'}} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Group screenOptions={{presentation: 'modal', headerShown: false}}>
        <Stack.Screen name="AddLocation" component={AddLocationScreen} />
        <Stack.Screen name="BriefingEditor" component={BriefingEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
