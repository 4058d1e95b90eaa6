import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

/** Raises the limit of AsyncStorage's Android database from its default of 6 MB. */
const withAsyncStorageSize: ConfigPlugin<{ sizeMb: number }> = (config, { sizeMb }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });

export default withAsyncStorageSize;
