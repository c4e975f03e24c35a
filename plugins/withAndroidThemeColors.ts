import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

import colors from '../src/theme/colors.json';

const { Colors, Styles } = AndroidConfig;

type ResourceMod = Parameters<typeof withAndroidColors>[1];

const THEME_ITEMS = [
  { attribute: 'colorAccent', role: 'accent' },
  { attribute: 'android:windowBackground', role: 'background' },
] as const;

function createColorsMod(scheme: keyof typeof colors): ResourceMod {
  return (modConfig) => {
    for (const { role } of THEME_ITEMS) {
      modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
        name: `theme_${role}`,
        value: colors[scheme][role],
      });
    }
    return modConfig;
  };
}

const assignThemeItems: ResourceMod = (modConfig) => {
  for (const { attribute, role } of THEME_ITEMS) {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: attribute,
      value: `@color/theme_${role}`,
    });
  }
  return modConfig;
};

/** Colors what Android draws itself: the window, alerts, the time picker and text selection. */
const withAndroidThemeColors: ConfigPlugin = (config) => {
  config = withAndroidColors(config, createColorsMod('light'));
  config = withAndroidColorsNight(config, createColorsMod('dark'));
  return withAndroidStyles(config, assignThemeItems);
};

export default withAndroidThemeColors;
