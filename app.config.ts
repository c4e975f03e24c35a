import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import colors from './src/theme/colors.json';

/** The iOS bundle id and Android package. The widget's id and the app group derive from it. */
const APPLICATION_ID = 'com.pumpwise.app';

const FONT_PACKAGE = '@expo-google-fonts/barlow';
const FONTS = [
  { weight: 400, path: `${FONT_PACKAGE}/400Regular/Barlow_400Regular.ttf` },
  { weight: 600, path: `${FONT_PACKAGE}/600SemiBold/Barlow_600SemiBold.ttf` },
  { weight: 700, path: `${FONT_PACKAGE}/700Bold/Barlow_700Bold.ttf` },
];

const config: ExpoConfig = {
  name: 'Pumpwise',
  slug: 'pumpwise',
  scheme: 'pumpwise',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: colors.light.accent,
  ios: {
    bundleIdentifier: APPLICATION_ID,
  },
  android: {
    package: APPLICATION_ID,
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
  ],
};

export default config;
