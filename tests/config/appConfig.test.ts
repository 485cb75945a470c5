import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import createConfig from '../../app.config';
import { LANGUAGES } from '../../src/domain/language';
import { COLORS } from '../../src/theme/colors';

const PROJECT_ROOT = path.join(__dirname, '../..');

/** The config after every plugin has run, with the native files that it would write. */
function introspectConfig(environment: Record<string, string>) {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...environment,
      },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return {
    config,
    manifest,
    gradleProperties: android.gradleProperties,
    infoPlist: ios.infoPlist,
    androidMapsKey: manifest.application[0]['meta-data'].find(
      ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
    )?.$['android:value'],
  };
}

describe('without Google Maps keys', () => {
  let resolved;
  beforeAll(() => {
    resolved = introspectConfig({});
  });

  const getPermissions = (isBlocked: boolean) =>
    resolved.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('Android requests only network, vibration and foreground location', () => {
    expect(getPermissions(false)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('Android blocks the permissions that libraries would add', () => {
    expect(getPermissions(true)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android backup is off', () => {
    expect(resolved.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test("AsyncStorage's limit on Android is 32 MB", () => {
    expect(resolved.gradleProperties.filter(({ key }) => key?.startsWith('AsyncStorage'))).toEqual([
      { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '32' },
    ]);
  });

  test('iOS asks for location only while the app is in use', () => {
    const keys = Object.keys(resolved.infoPlist);
    expect(keys.filter((key) => /Location|Motion|Tracking|BackgroundModes/.test(key))).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('iOS allows cleartext only on the local network', () => {
    expect(resolved.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("the app follows the system's colour scheme", () => {
    expect(resolved.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('the app declares English and Hindi', () => {
    expect(resolved.infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('the app is told that no key exists', () => {
    expect(resolved.config.extra.hasGoogleMapsKey).toEqual({ android: false, ios: false });
    expect([resolved.androidMapsKey, resolved.infoPlist.GMSApiKey]).toEqual([undefined, undefined]);
  });
});

test('each Google Maps key reaches its own platform', () => {
  const { config, androidMapsKey, infoPlist } = introspectConfig({
    GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  });
  expect([androidMapsKey, infoPlist.GMSApiKey]).toEqual(['android-key', 'ios-key']);
  expect(config.extra.hasGoogleMapsKey).toEqual({ android: true, ios: true });
});

test('every image in the config exists', () => {
  const imagePaths = JSON.stringify(createConfig()).match(/assets\/[\w-]+\.png/g);
  expect(imagePaths).toHaveLength(5);
  expect(imagePaths.filter((file) => !existsSync(path.join(PROJECT_ROOT, file)))).toEqual([]);
});

test("the splash colours are the theme's", () => {
  const [, splash] = createConfig().plugins.find(([name]) => name === 'expo-splash-screen');
  expect(splash.backgroundColor).toBe(COLORS.light.accent);
  expect(splash.dark.backgroundColor).toBe(COLORS.dark.canvas);
});
