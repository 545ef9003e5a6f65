import type { ExpoConfig } from 'expo/config';
import preset from '@arriero/core/tailwindPreset.json';
import english from './i18n/system/en.json';
import { version } from './package.json';

const { APP_ID = 'es.arriero.app', BUILD_NUMBER = '1', GOOGLE_MAPS_ANDROID_KEY } = process.env;
const { brand } = preset.theme.colors;

export default {
  name: 'Arriero',
  slug: 'arriero',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  // The app locks itself to portrait, and to landscape for the signature pad.
  orientation: 'default',
  locales: { en: './i18n/system/en.json', es: './i18n/system/es.json' },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY) },

  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...english.ios, CFBundleAllowMixedLocalizations: true },
  },

  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    // Signatures stay off Google's servers, and no restored phone replays another's outbox.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brand,
    },
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.FOREGROUND_SERVICE_LOCATION',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },

  // Each `false` removes a permission that the plugin would otherwise ask for.
  plugins: [
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 288, backgroundColor: brand },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    'expo-background-task',
  ],
} satisfies ExpoConfig;
