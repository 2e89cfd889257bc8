import type {ExpoConfig} from 'expo/config';

import {version} from './package.json';

/** The stores require a higher number for each upload. */
const BUILD_NUMBER = 1;

// Expo evaluates this file without the project's module paths, so it repeats three values of theme/colors.ts.
const LIGHT_BACKGROUND = '#F6F8FC';
const DARK_BACKGROUND = '#0B1526';
const PRIMARY = '#096DD9';

/** An empty value, as in a copy of .env.sample, counts as unset. */
function getEnvironmentVariable(name: string): string | undefined {
  return (process.env[name] as string | undefined) || undefined;
}

const appId = getEnvironmentVariable('APP_ID') ?? 'app.fairvane';
const iosGoogleMapsApiKey = getEnvironmentVariable('GOOGLE_MAPS_IOS_API_KEY');
const androidGoogleMapsApiKey = getEnvironmentVariable('GOOGLE_MAPS_ANDROID_API_KEY');

/** The APIs that React Native and the Expo modules call, with Apple's reason codes. */
const REQUIRED_REASON_APIS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: appId,
  buildNumber: String(BUILD_NUMBER),
  config: {usesNonExemptEncryption: false},
  infoPlist: {
    RCTAsyncStorageExcludeFromBackup: true,
    NSAppTransportSecurity: {NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true},
  },
  entitlements: {'com.apple.developer.usernotifications.time-sensitive': true},
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    // The relay stores a push token with zone codes.
    NSPrivacyCollectedDataTypes: ['CoarseLocation', 'DeviceID'].map(dataType => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
    NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

/** A dependency of expo-notifications requests these. The app sets no badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const android: ExpoConfig['android'] = {
  package: appId,
  versionCode: BUILD_NUMBER,
  allowBackup: false,
  googleServicesFile: getEnvironmentVariable('GOOGLE_SERVICES_FILE'),
  adaptiveIcon: {
    backgroundImage: './assets/icons/adaptive-background.png',
    foregroundImage: './assets/icons/adaptive-foreground.png',
    monochromeImage: './assets/icons/adaptive-monochrome.png',
  },
  permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ...LAUNCHER_BADGE_PERMISSIONS,
  ],
};

const plugins: ExpoConfig['plugins'] = [
  './plugins/withIosLaunchCode',
  './plugins/withoutFirebaseAutoInit',
  'expo-background-task',
  // The text is English, and the pager and the charts assume a left-to-right layout.
  ['expo-localization', {supportsRTL: false}],
  [
    'expo-location',
    {
      locationWhenInUsePermission: 'Fairvane uses your location only to fetch the weather and alerts where you are.',
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-notifications', {icon: './assets/icons/notification.png', color: PRIMARY}],
  [
    'expo-splash-screen',
    {
      image: './assets/icons/splash.png',
      imageWidth: 160,
      backgroundColor: LIGHT_BACKGROUND,
      dark: {image: './assets/icons/splash.png', backgroundColor: DARK_BACKGROUND},
    },
  ],
  ['react-native-maps', {iosGoogleMapsApiKey, androidGoogleMapsApiKey}],
];

const config: ExpoConfig = {
  name: 'Fairvane',
  slug: 'fairvane',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  ios,
  android,
  plugins,
  extra: {mapPlatforms: [iosGoogleMapsApiKey && 'ios', androidGoogleMapsApiKey && 'android'].filter(Boolean)},
};

export default config;
