import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';

/** Home, Radar and Alerts show the selected location. */
export type TabParamList = {
  Home: undefined;
  Radar: undefined;
  Alerts: undefined;
  Locations: undefined;
  Briefing: undefined;
};

export type RootStackParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `dayId` is the `id` of a `ForecastDay`. */
  DayDetail: {locationId: string; dayId: string};
  AlertDetail: {locationId: string; alertId: string};
  AirQuality: {locationId: string};
  Discussion: {locationId: string};
  Stations: {locationId: string};
  AddLocation: undefined;
  /** Without `briefingId` the editor creates a briefing. */
  BriefingEditor: {briefingId?: string};
  Settings: undefined;
  AlertNotifications: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
