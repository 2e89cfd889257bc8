import {execFileSync} from 'node:child_process';

import {DARK_COLORS, LIGHT_COLORS} from 'theme/colors';

function introspectConfig(environment) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment},
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

const config = introspectConfig({GOOGLE_MAPS_ANDROID_API_KEY: 'android-key', GOOGLE_MAPS_IOS_API_KEY: ''});
const {ios, android} = config._internal.modResults;
const {manifest} = android.manifest;

function getAndroidMetaData(name) {
  return manifest.application[0]['meta-data'].find(item => item.$['android:name'] === name)?.$['android:value'];
}

function getSplashColor({resources}) {
  return resources.color.find(color => color.$.name === 'splashscreen_background')._;
}

describe('Android', () => {
  test('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter(item => item.$['tools:node'] !== 'remove');

    expect(permissions.map(item => item.$['android:name']).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test('backup is off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('Firebase does not register at start-up', () => {
    expect(getAndroidMetaData('firebase_messaging_auto_init_enabled')).toBe('false');
  });

  test('the map key comes from the environment', () => {
    expect(getAndroidMetaData('com.google.android.geo.API_KEY')).toBe('android-key');
  });

  test("the splash screen has each theme's background", () => {
    expect([android.colors, android.colorsNight].map(getSplashColor)).toEqual([
      LIGHT_COLORS.background,
      DARK_COLORS.background,
    ]);
  });
});

describe('iOS', () => {
  test('has purpose strings for foreground location and the development client only', () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter(key => key.includes('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  });

  test('the location prompt states the purpose', () => {
    expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toBe(
      'Fairvane uses your location only to fetch the weather and alerts where you are.',
    );
  });

  test('the background modes are those of the background task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  test('the entitlements allow time-sensitive pushes', () => {
    expect(ios.entitlements).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('plain HTTP is refused', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('the privacy manifest declares no tracking', () => {
    expect(config.ios.privacyManifests).toMatchObject({NSPrivacyTracking: false, NSPrivacyTrackingDomains: []});
  });

  test("the privacy manifest declares the relay's data", () => {
    expect(
      config.ios.privacyManifests.NSPrivacyCollectedDataTypes.map(item => item.NSPrivacyCollectedDataType),
    ).toEqual(['NSPrivacyCollectedDataTypeCoarseLocation', 'NSPrivacyCollectedDataTypeDeviceID']);
  });

  test('storage is excluded from backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

test('only a platform with a key has a map', () => {
  expect(config.extra.mapPlatforms).toEqual(['android']);
});
