import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * `RKStorage` is AsyncStorage's database. An `include` rule excludes every other file, among them
 * SecureStore's preferences, which another device cannot decrypt.
 */
const RULES = { include: { $: { domain: 'database', path: 'RKStorage' } } };

async function writeBackupRules(projectRoot: string) {
  const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
  // Read up to Android 11.
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, 'xml/backup_rules.xml'),
    xml: { 'full-backup-content': RULES },
  });
  // Read from Android 12.
  await XML.writeXMLAsync({
    path: path.join(resourceDirectory, 'xml/data_extraction_rules.xml'),
    xml: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
  });
}

/** Includes AsyncStorage in the operating system's backups and device transfers. */
const withDeviceBackup: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.RCTAsyncStorageExcludeFromBackup = false;
    return modConfig;
  });
  config = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await writeBackupRules(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);
};

export default withDeviceBackup;
