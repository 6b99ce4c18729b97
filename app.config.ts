import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#C81E78';
const APP_ID = 'app.gulrah';
const RELEASE_VARIABLES = ['API_URL', 'GOOGLE_MAPS_ANDROID_KEY', 'GOOGLE_MAPS_IOS_KEY'];

const FOREGROUND_LOCATION_USAGE = {
  en: 'Gulrah uses your location to find stops near you. It sends it only when you share it, rate a place or raise an alert.',
  ur: 'گل راہ قریبی اسٹاپ ڈھونڈنے کے لیے آپ کی لوکیشن استعمال کرتی ہے۔ یہ صرف تب بھیجی جاتی ہے جب آپ اسے شیئر کریں، کسی جگہ کو ریٹ کریں یا الرٹ بھیجیں۔',
};
const BACKGROUND_LOCATION_USAGE = {
  en: 'Gulrah keeps sending your location to the contacts you chose while you share it, even when the app is closed.',
  ur: 'جب تک آپ لوکیشن شیئر کر رہی ہیں، گل راہ اسے آپ کے چنے ہوئے رابطوں کو بھیجتی رہتی ہے، چاہے ایپ بند ہو۔',
};

function validateReleaseEnvironment(env: NodeJS.ProcessEnv): void {
  const missingNames = RELEASE_VARIABLES.filter((name) => !env[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`A release build needs ${missingNames.join(', ')}. See docs/phone-build.md.`);
  }
  if (!env.API_URL?.startsWith('https://')) {
    throw new Error(`API_URL must start with https:// in a release build, got "${env.API_URL}".`);
  }
}

export default function createConfig(): ExpoConfig {
  const { env } = process;
  // Expo sets NODE_ENV to "production" when it bundles a release.
  if (env.NODE_ENV === 'production') validateReleaseEnvironment(env);

  return {
    name: 'Gulrah',
    slug: 'gulrah',
    scheme: 'gulrah',
    version: '0.2.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    icon: './assets/icon.png',
    locales: {
      ur: {
        ios: {
          NSLocationWhenInUseUsageDescription: FOREGROUND_LOCATION_USAGE.ur,
          NSLocationAlwaysAndWhenInUseUsageDescription: BACKGROUND_LOCATION_USAGE.ur,
        },
      },
    },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: APP_ID,
      // A backup would copy her contacts and queued alerts to another phone.
      allowBackup: false,
      googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      // Expo's project template requests these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      'expo-background-task',
      [
        'expo-location',
        {
          locationWhenInUsePermission: FOREGROUND_LOCATION_USAGE.en,
          locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE.en,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/notification-icon.png',
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'updates' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      // The app's language setting decides the layout direction, not the phone's language.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
    extra: { apiUrl: env.API_URL, sentryDsn: env.SENTRY_DSN },
  };
}
