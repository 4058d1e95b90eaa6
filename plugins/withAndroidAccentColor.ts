import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const name = 'colorAccent';

/** Replaces AppCompat's teal in the time picker, text cursors and selection handles. */
const withAndroidAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, colors) => {
  config = withAndroidColors(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name, value: colors.light });
    return modConfig;
  });
  config = withAndroidColorsNight(config, (modConfig) => {
    Colors.assignColorValue(modConfig.modResults, { name, value: colors.dark });
    return modConfig;
  });
  return withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return modConfig;
  });
};

export default withAndroidAccentColor;
