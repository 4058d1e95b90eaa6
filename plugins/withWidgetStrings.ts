import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { mapValues } from 'es-toolkit';
import { AndroidConfig, withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

import { LANGUAGES, type Language } from '../src/lib/settings/languages';
import { getAndroidLocale, NATIVE_STRINGS } from './nativeStrings';

const STRING_CATALOG_PATH = 'targets/widget/Localizable.xcstrings';
const RESOURCE_DIRECTORY = 'modules/glance-widgets/android/src/main/res';

async function writeStringCatalog(projectRoot: string) {
  const strings = mapValues(NATIVE_STRINGS.en, (_, key) => ({
    extractionState: 'manual',
    localizations: mapValues(NATIVE_STRINGS, (translations) => ({
      stringUnit: { state: 'translated', value: translations[key] },
    })),
  }));
  const catalog = { sourceLanguage: 'en', strings, version: '1.0' };
  await writeFile(path.join(projectRoot, STRING_CATALOG_PATH), JSON.stringify(catalog, null, 2));
}

function getValuesDirectory(language: Language): string {
  if (language === 'en') return 'values';
  return `values-b+${getAndroidLocale(language).replace('-', '+')}`;
}

async function writeStringResources(projectRoot: string, language: Language) {
  const items = Object.entries(NATIVE_STRINGS[language]).map(([name, value]) =>
    AndroidConfig.Resources.buildResourceItem({ name, value }),
  );
  await XML.writeXMLAsync({
    path: path.join(projectRoot, RESOURCE_DIRECTORY, getValuesDirectory(language), 'strings.xml'),
    xml: { resources: { string: items } },
  });
}

/** Expo's `locales` option reaches neither an app extension nor a library module. */
const withWidgetStrings: ConfigPlugin = (config) => {
  config = withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      await writeStringCatalog(modConfig.modRequest.projectRoot);
      return modConfig;
    },
  ]);
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const language of LANGUAGES) {
        await writeStringResources(modConfig.modRequest.projectRoot, language);
      }
      return modConfig;
    },
  ]);
};

export default withWidgetStrings;
