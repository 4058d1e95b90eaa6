import assert from 'node:assert/strict';
import path from 'node:path';

import { difference } from 'es-toolkit';
import { XML } from 'expo/config-plugins';

import { LANGUAGES } from '@/lib/settings/languages';

import { listFiles, readText } from './project';
import { runCheck } from './runCheck';

const RESOURCE_REFERENCE =
  /(?:@|\bR\.)(color|drawable|layout|string|style|xml)[/.]([wW]idget[\w.]+)/g;
const VALUE_DECLARATION = /<(color|string|style) name="([\w.]+)"/g;

/** Returns the matches of `pattern` in `file` as `type/name`. */
function listResourceIds(file: string, pattern: RegExp): string[] {
  return [...readText(file).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

function listDeclaredIds(file: string): string[] {
  const type = path.basename(path.dirname(file));
  if (type.startsWith('values')) return listResourceIds(file, VALUE_DECLARATION);
  return [`${type}/${path.basename(file, '.xml')}`];
}

export async function checkAndroidResources(directory: string): Promise<void> {
  const appDirectory = path.join(directory, 'android/app/src/main');
  const moduleDirectory = path.join(directory, 'modules/glance-widgets/android/src/main');
  const resourceFiles = listFiles(path.join(moduleDirectory, 'res'), /\.xml$/);
  const parseResults = await Promise.allSettled(
    resourceFiles.map((file) => XML.parseXMLAsync(readText(file))),
  );

  runCheck('android: every widget resource is well-formed XML', () => {
    const malformedFiles = resourceFiles.filter(
      (_, index) => parseResults[index]?.status === 'rejected',
    );
    assert.deepEqual(malformedFiles, []);
  });

  runCheck('android: every referenced widget resource is declared', () => {
    const referencedIds = [
      path.join(appDirectory, 'AndroidManifest.xml'),
      ...listFiles(moduleDirectory, /\.(kt|xml)$/),
    ].flatMap((file) => listResourceIds(file, RESOURCE_REFERENCE));
    assert.notEqual(referencedIds.length, 0);
    assert.deepEqual(difference(referencedIds, resourceFiles.flatMap(listDeclaredIds)), []);
  });

  runCheck('android: every widget string exists in every language', () => {
    const stringFiles = resourceFiles.filter((file) => file.endsWith('strings.xml'));
    const expectedIds = listDeclaredIds(path.join(moduleDirectory, 'res/values/strings.xml'));
    assert.equal(stringFiles.length, LANGUAGES.length);
    for (const file of stringFiles) {
      const missingIds = difference(expectedIds, listDeclaredIds(file));
      assert.deepEqual(missingIds, [], `${file} lacks ${missingIds.join(', ')}`);
    }
  });

  runCheck('android: the adaptive icon has a monochrome layer', () => {
    assert.match(readText(appDirectory, 'res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
  });

  runCheck('android: notifications have their own icon', () => {
    assert.match(readText(appDirectory, 'AndroidManifest.xml'), /@drawable\/notification_icon/);
  });

  runCheck('android: the splash screen has a dark variant', () => {
    const nightColors = readText(appDirectory, 'res/values-night/colors.xml');
    assert.match(nightColors, /"splashscreen_background">#0A0A0A/);
  });
}
