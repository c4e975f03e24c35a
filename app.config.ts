import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import colors from './src/theme/colors.json';

/** The iOS bundle id and Android package. The widget's id and the app group derive from it. */
const APPLICATION_ID = 'com.pumpwise.app';

/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

const FONT_PACKAGE = '@expo-google-fonts/barlow';
export const FONTS = [
  { weight: 400, path: `${FONT_PACKAGE}/400Regular/Barlow_400Regular.ttf` },
  { weight: 600, path: `${FONT_PACKAGE}/600SemiBold/Barlow_600SemiBold.ttf` },
  { weight: 700, path: `${FONT_PACKAGE}/700Bold/Barlow_700Bold.ttf` },
];

/** Apple's reason codes for the restricted APIs that the app and its libraries call. */
const PRIVACY_API_REASONS = {
  // The app's own defaults, and the app group's defaults for the widget.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  // React Native and expo-file-system.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const config: ExpoConfig = {
  name: 'Pumpwise',
  slug: 'pumpwise',
  scheme: 'pumpwise',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: colors.light.accent,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': [`group.${APPLICATION_ID}`] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.light.resultSurface,
    },
  },
  plugins: [
    [
      'expo-font',
      {
        ios: { fonts: FONTS.map((font) => font.path) },
        android: { fonts: [{ fontFamily: 'Barlow', fontDefinitions: FONTS }] },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de', 'es', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: colors.light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: colors.dark.background },
      },
    ],
    // Without the scene life cycle, an app built with Xcode 27 fails at launch on iOS 27.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/withAndroidBackupRules',
    './plugins/withAndroidThemeColors',
    './plugins/withoutUnusedAndroidPermissions',
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.light.accent }],
    '@bacons/apple-targets',
  ],
};

export default config;
