import { unionBy } from 'es-toolkit';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSIONS = [
  { $: { 'android:name': 'android.permission.USE_EXACT_ALARM' } },
  {
    $: { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  },
];

/** An inexact alarm can be an hour late. `android.permissions` cannot express `maxSdkVersion`. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = unionBy(
      manifest['uses-permission'] ?? [],
      PERMISSIONS,
      (permission) => permission.$['android:name'],
    );
    return modConfig;
  });

export default withExactAlarms;
