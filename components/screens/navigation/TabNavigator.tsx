import {type BottomTabNavigationOptions, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AlertCountBadge} from 'components/alerts/AlertCountBadge';
import {Icon} from 'components/core';
import {AlertsScreen} from 'components/screens/AlertsScreen';
import {BriefingScreen} from 'components/screens/BriefingScreen';
import {HomeScreen} from 'components/screens/HomeScreen';
import {LocationsScreen} from 'components/screens/LocationsScreen';
import {renderScreenBoundary} from 'components/screens/navigation/screenBoundary';
import {RadarScreen} from 'components/screens/RadarScreen';
import type {TabParamList} from 'routes';
import {FONT_FAMILIES, TAB_BAR_HEIGHT, useTheme} from 'theme';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Home: 'partly-sunny',
  Radar: 'map',
  Alerts: 'warning',
  Locations: 'list',
  Briefing: 'alarm',
} as const;

interface TabIconProps {
  name: keyof TabParamList;
  isFocused: boolean;
}

function TabIcon({name, isFocused}: TabIconProps): ReactNode {
  const icon = TAB_ICONS[name];
  return (
    <View>
      <Icon name={isFocused ? icon : `${icon}-outline`} size={24} color={isFocused ? 'primary' : 'textSecondary'} />
      {name === 'Alerts' && <AlertCountBadge />}
    </View>
  );
}

export function TabNavigator(): ReactNode {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={renderScreenBoundary}
      screenOptions={({route}): BottomTabNavigationOptions => ({
        headerShown: false,
        tabBarButtonTestID: `tab-${route.name}`,
        tabBarIcon: ({focused}) => <TabIcon name={route.name} isFocused={focused} />,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14},
        tabBarAllowFontScaling: false,
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2, elevation: 0},
      })}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Radar" component={RadarScreen} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Locations" component={LocationsScreen} />
      <Tab.Screen name="Briefing" component={BriefingScreen} />
    </Tab.Navigator>
  );
}
