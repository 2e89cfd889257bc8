import {type BottomTabNavigationOptions, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AlertCountBadge, type AlertCountProps} from 'components/alerts/AlertCountBadge';
import {Icon} from 'components/core';
import {AlertsScreen} from 'components/screens/AlertsScreen';
import {BriefingScreen} from 'components/screens/BriefingScreen';
import {HomeScreen} from 'components/screens/HomeScreen';
import {LocationsScreen} from 'components/screens/LocationsScreen';
import {renderScreenBoundary} from 'components/screens/navigation/screenBoundary';
import {RadarScreen} from 'components/screens/RadarScreen';
import {isCheckUnavailable, useAlerts} from 'hooks/useAlerts';
import {useLocationProblem} from 'hooks/useLocationProblem';
import {useSelectedLocation} from 'hooks/useLocations';
import {useWarningAnnouncement} from 'hooks/useWarningAnnouncement';
import type {TabParamList} from 'routes';
import {FONT_FAMILIES, TAB_BAR_HEIGHT, useTheme} from 'theme';
import {formatCount, joinParts} from 'utils/text';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Home: 'partly-sunny',
  Radar: 'map',
  Alerts: 'warning',
  Locations: 'list',
  Briefing: 'alarm',
} as const;

interface TabIconProps extends AlertCountProps {
  name: keyof TabParamList;
  isFocused: boolean;
}

function TabIcon({name, isFocused, alertCount}: TabIconProps): ReactNode {
  const icon = TAB_ICONS[name];
  return (
    <View>
      <Icon name={isFocused ? icon : `${icon}-outline`} size={24} color={isFocused ? 'primary' : 'textSecondary'} />
      {name === 'Alerts' && <AlertCountBadge alertCount={alertCount} />}
    </View>
  );
}

/** A custom label replaces the role and position that the navigator adds to its default label on iOS. */
function getAlertsTabLabel(alertCount: number | null): string | undefined {
  if (alertCount === 0) {
    return undefined;
  }
  const tabNames = Object.keys(TAB_ICONS);
  const position = `tab, ${tabNames.indexOf('Alerts') + 1} of ${tabNames.length}`;
  const countText = alertCount === null ? 'unavailable' : formatCount(alertCount, 'active alert');
  return joinParts(['Alerts', countText, Platform.OS === 'ios' && position], ', ');
}

export function TabNavigator(): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const location = useSelectedLocation();
  const locationProblem = useLocationProblem(location);
  const alerts = useAlerts(location);
  const isCountUnknown = !locationProblem && alerts.active.length === 0 && isCheckUnavailable(alerts);
  const alertCount = isCountUnknown ? null : alerts.active.length;
  // The tabs stay mounted below every other screen.
  useWarningAnnouncement(location, alerts.active);
  return (
    <Tab.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={({route}): BottomTabNavigationOptions => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({focused}) => <TabIcon name={route.name} isFocused={focused} alertCount={alertCount} />,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14},
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0},
      })}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Radar" component={RadarScreen} />
      <Tab.Screen
        name="Alerts"
        component={AlertsScreen}
        options={{tabBarAccessibilityLabel: getAlertsTabLabel(alertCount)}}
      />
      <Tab.Screen name="Locations" component={LocationsScreen} />
      <Tab.Screen name="Briefing" component={BriefingScreen} />
    </Tab.Navigator>
  );
}
