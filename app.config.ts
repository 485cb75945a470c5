import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.sahifuel';

// Expo does not transpile this file's imports, so these repeat tokens of src/theme/colors.ts.
const ACCENT_COLOR = '#0B4F4A';
const DARK_CANVAS_COLOR = '#0C1514';

const LOCATION_PURPOSE = {
  en: 'Your location is used only to find pumps near you. It is never sent to us.',
  hi: 'आपकी लोकेशन सिर्फ़ आपके पास के पंप ढूँढने के लिए इस्तेमाल होती है। यह हमें कभी नहीं भेजी जाती।',
};

/** Android and iOS refuse cleartext requests in a release, so such a build could load no data. */
function assertReleaseApiUrl(apiUrl = ''): void {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(
      `A release build needs EXPO_PUBLIC_API_URL to be an https:// URL; got "${apiUrl}". See docs/release.md.`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  // Expo CLI and the Gradle and Xcode build steps all set NODE_ENV from the build variant.
  if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

  return {
    name: 'Sahi Fuel',
    slug: 'sahi-fuel',
    scheme: 'sahifuel',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: ACCENT_COLOR,
    locales: { hi: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PURPOSE.hi } } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        LSApplicationQueriesSchemes: ['tel', 'maps'],
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: 1,
      // Auto Backup would upload the last viewport and the reports to Google Drive.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      blockedPermissions: [
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    extra: {
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      // The bar's buttons follow the app's appearance setting only without the system's scrim.
      ['expo-navigation-bar', { enforceContrast: false }],
      [
        'expo-localization',
        { supportedLocales: Object.keys(LOCATION_PURPOSE), supportsRTL: false },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PURPOSE.en,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 200,
          backgroundColor: ACCENT_COLOR,
          dark: { image: './assets/splash-icon.png', backgroundColor: DARK_CANVAS_COLOR },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
      // The cache holds two versions of the station feed while it is being replaced.
      ['./plugins/withAsyncStorageSize', { sizeMb: 32 }],
    ],
  };
}
