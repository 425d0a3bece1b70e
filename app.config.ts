import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import englishLocale from './native/locales/en.json';
import { version } from './package.json';

const NAVY = '#0B1D3A';
const PRIMARY = { light: '#1E63B5', dark: '#5BA5E8' };

// Declared by the project template or by a library, for features that the app does not call.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

const appId = process.env.APP_ID || 'sa.laqta.app';

// The API serves /l/:id and the association files. Both platforms verify them over HTTPS only.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const appLinkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

// Gradle does not find app.notifee:core unless this repository is declared in the root project.
const notifeeMavenRepository = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const config: ExpoConfig = {
  name: 'Laqta',
  slug: 'laqta',
  scheme: 'laqta',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  primaryColor: PRIMARY.light,
  icon: './assets/brand/icon.png',
  locales: { ar: './native/locales/ar.json', en: './native/locales/en.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: appId,
    buildNumber: '1',
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    // The app never prompts for the camera or motion, but the App Store requires a description
    // for every protected API that a linked library references.
    infoPlist: englishLocale.ios,
  },
  android: {
    package: appId,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/l/' },
    })),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-status-bar',
    'expo-video',
    '@rnmapbox/maps',
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeMavenRepository] } }],
    ['expo-image-picker', { microphonePermission: false }],
    // The app sets its own direction, so that a language change needs no restart.
    ['expo-localization', { supportsRTL: false, supportedLocales: ['ar', 'en'] }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/brand/splash.png', imageWidth: 128, backgroundColor: NAVY },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: PRIMARY } } },
    ],
    ['./native/withNotificationIcon', { icon: './assets/brand/notification-icon.png' }],
  ],
};

export default config;
