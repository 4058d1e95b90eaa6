// Lets this file and the plugins import other TypeScript files.
import 'tsx/cjs';

import { mapValues } from 'es-toolkit';
import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { getAndroidLocale, NATIVE_STRINGS } from './plugins/nativeStrings';
import { LANGUAGES } from './src/lib/settings/languages';
import { APP_GROUP_ID, APP_ID } from './src/platform/appIdentifiers';
import { COLORS } from './src/theme/colors';

// The defaults are placeholders. docs/releasing.md describes each variable.
const APPLE_TEAM_ID = process.env.APPLE_TEAM_ID || 'XXXXXXXXXX';
const ICLOUD_CONTAINER_ID = process.env.ICLOUD_CONTAINER_ID || `iCloud.${APP_ID}`;
const GOOGLE_IOS_CLIENT_ID =
  process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || 'placeholder.apps.googleusercontent.com';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

/** Apple's reason codes for the APIs that React Native, Expo and the widget publisher call. */
const REQUIRED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  buildNumber: BUILD_NUMBER,
  appleTeamId: APPLE_TEAM_ID,
  supportsTablet: true,
  icon: {
    light: './assets/icons/ios-light.png',
    dark: './assets/icons/ios-dark.png',
    tinted: './assets/icons/ios-tinted.png',
  },
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // Applies to iPhones only. The top-level `orientation` option would also lock Android tablets.
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
  },
  entitlements: {
    'com.apple.security.application-groups': [APP_GROUP_ID],
    // `usesIcloudStorage` cannot name a container that is shared with the free edition.
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER_ID],
    'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER_ID],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  versionCode: Number(BUILD_NUMBER),
  allowBackup: true,
  adaptiveIcon: {
    foregroundImage: './assets/icons/android-foreground.png',
    monochromeImage: './assets/icons/android-foreground.png',
    backgroundColor: COLORS.light.accent,
  },
  // Requested by the project template or by transitive dependencies, and unused.
  blockedPermissions: [
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.gms.permission.AD_ID',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
};

const plugins: ExpoConfig['plugins'] = [
  ['./plugins/withAndroidAccentColor', { light: COLORS.light.accent, dark: COLORS.dark.accent }],
  ['./plugins/withAsyncStorageSize', { sizeMb: 256 }],
  './plugins/withDeviceBackup',
  './plugins/withExactAlarms',
  './plugins/withGlanceWidgets',
  './plugins/withWidgetStrings',
  './plugins/withoutPushEntitlement',
  ['expo-notifications', { icon: './assets/icons/notification.png', color: COLORS.light.accent }],
  'expo-background-task',
  // Without the scene life cycle, an app built with the iOS 27 SDK terminates at launch.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ['expo-local-authentication', { faceIDPermission: NATIVE_STRINGS.en.face_id_prompt }],
  ['expo-secure-store', { configureAndroidBackup: false }],
  [
    'expo-localization',
    {
      supportedLocales: { ios: LANGUAGES, android: LANGUAGES.map(getAndroidLocale) },
      supportsRTL: false,
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/icons/splash-light.png',
      imageWidth: 180,
      backgroundColor: COLORS.light.background,
      dark: { image: './assets/icons/splash-dark.png', backgroundColor: COLORS.dark.background },
    },
  ],
  // Without `iosUrlScheme` this plugin configures Firebase.
  [
    '@react-native-google-signin/google-signin',
    { iosUrlScheme: GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
  ],
  '@bacons/apple-targets',
];

const config: ExpoConfig = {
  name: 'Jotday',
  slug: 'jotday',
  scheme: 'jotday',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/ios-light.png',
  primaryColor: COLORS.light.accent,
  locales: mapValues(NATIVE_STRINGS, (strings) => ({
    ios: { NSFaceIDUsageDescription: strings.face_id_prompt },
  })),
  experiments: { reactCompiler: true },
  ios,
  android,
  plugins,
};

export default config;
