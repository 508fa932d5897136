import type { ExpoConfig } from 'expo/config';
import english from './i18n/native/en.json';
import { description, version } from './package.json';

const APP_ID = 'com.listingphotos.app';
const SAGE = '#758C71';
const CREAM = '#FCF9F1';

/** The system's name for each language, and its file of permission prompts. */
const LOCALES = Object.fromEntries(
  ['en', 'es', 'fr', 'de', 'pt', 'zh-Hans', 'ja', 'ko', 'it', 'ar'].map((tag) => [
    tag,
    `./i18n/native/${tag.slice(0, 2)}.json`,
  ]),
);

/** Libraries ask for these. The system picker needs none of them. */
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

const config: ExpoConfig = {
  name: 'Listing Photos',
  slug: 'listing-photos',
  description,
  version,
  orientation: 'default',
  icon: './assets/images/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    requireFullScreen: false,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...english.ios, UIApplicationSupportsIndirectInputEvents: true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: SAGE,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    './plugins/withPrivacy.ts',
    './plugins/withAndroidTuning.ts',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-localization', { supportsRTL: true, supportedLocales: { ios: Object.keys(LOCALES) } }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 120, backgroundColor: CREAM },
    ],
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26, extraProguardRules: '-dontwarn org.tensorflow.lite.**' } },
    ],
  ],
};

export default config;
