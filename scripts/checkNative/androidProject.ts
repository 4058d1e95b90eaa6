import assert from 'node:assert/strict';
import path from 'node:path';

import { difference, partition } from 'es-toolkit';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { listFiles, readText } from './project';
import { runCheck } from './runCheck';

const { Manifest, Scheme } = AndroidConfig;

const MAIN_DIRECTORY = 'android/app/src/main';

const EXPECTED_RECEIVER_ACTIONS = {
  SmallWidgetReceiver: ['APPWIDGET_UPDATE'],
  MediumWidgetReceiver: ['APPWIDGET_UPDATE'],
  LargeWidgetReceiver: ['APPWIDGET_UPDATE'],
  CountWidgetReceiver: ['APPWIDGET_UPDATE'],
  DateChangeReceiver: ['BOOT_COMPLETED', 'MY_PACKAGE_REPLACED', 'TIME_SET', 'TIMEZONE_CHANGED'],
};

/** Returns the `android:name` attribute of `element` without its package. */
function getSimpleName(element: { $: { 'android:name': string } }): string {
  return element.$['android:name'].replace(/.*\./, '');
}

function checkPermissions({ manifest }: AndroidManifest) {
  const [blocked, requested] = partition(
    manifest['uses-permission'] ?? [],
    (permission) => permission.$['tools:node'] === 'remove',
  );

  runCheck('android: the app manifest requests only the expected permissions', () => {
    assert.deepEqual(requested.map(getSimpleName).sort(), [
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_EXACT_ALARM',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  runCheck('android: SCHEDULE_EXACT_ALARM applies up to API 32', () => {
    const permission = requested.find((item) => getSimpleName(item) === 'SCHEDULE_EXACT_ALARM');
    const attributes: Record<string, unknown> = permission?.$ ?? {};
    assert.equal(attributes['android:maxSdkVersion'], '32');
  });

  runCheck('android: the advertising id, overlay and storage permissions are blocked', () => {
    const expected = [
      'AD_ID',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ];
    assert.deepEqual(difference(expected, blocked.map(getSimpleName)), []);
  });
}

function checkActivity(manifest: AndroidManifest) {
  runCheck('android: the app URL scheme is registered', () => {
    assert.equal(Scheme.hasScheme('jotday', manifest), true);
  });

  runCheck('android: the manifest does not lock the orientation', () => {
    const orientation = Manifest.getMainActivityOrThrow(manifest).$['android:screenOrientation'];
    assert.equal(orientation ?? 'unspecified', 'unspecified');
  });
}

function checkReceivers(directory: string, manifest: AndroidManifest) {
  const receivers = Manifest.getMainApplicationOrThrow(manifest).receiver ?? [];
  const kotlinSource = listFiles(path.join(directory, 'modules/glance-widgets'), /\.kt$/)
    .map((file) => readText(file))
    .join('\n');

  for (const [className, expectedActions] of Object.entries(EXPECTED_RECEIVER_ACTIONS)) {
    runCheck(`android: ${className} exists and is registered`, () => {
      const receiver = receivers.find((item) => getSimpleName(item) === className);
      assert.deepEqual(
        receiver?.['intent-filter']?.[0]?.action?.map(getSimpleName),
        expectedActions,
      );
      assert.ok(kotlinSource.includes(`\nclass ${className} `), `No public class ${className}`);
    });
  }
}

function checkStorage(directory: string, manifest: AndroidManifest) {
  runCheck('android: the AsyncStorage database can grow to 256 MB', () => {
    const properties = readText(directory, 'android/gradle.properties');
    assert.match(properties, /^AsyncStorage_db_size_in_MB=256$/m);
  });

  runCheck('android: device backups include the AsyncStorage database and nothing else', () => {
    const attributes = Manifest.getMainApplicationOrThrow(manifest).$;
    assert.equal(attributes['android:allowBackup'], 'true');
    for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
      const file = `${attributes[attribute]?.replace('@', 'res/')}.xml`;
      const includeRules = readText(directory, MAIN_DIRECTORY, file).match(/<include .*>/g);
      assert.deepEqual(
        [...new Set(includeRules)],
        ['<include domain="database" path="RKStorage"/>'],
      );
    }
  });
}

function checkBuildScript(directory: string) {
  const buildScript = readText(directory, 'android/app/build.gradle');

  runCheck('android: the build has the configured id and version code', () => {
    assert.match(buildScript, /applicationId 'org\.example\.check'/);
    assert.match(buildScript, /versionCode 7$/m);
  });

  runCheck('android: Firebase is not configured', () => {
    assert.doesNotMatch(buildScript, /google-services/);
  });
}

export async function checkAndroidProject(directory: string): Promise<void> {
  const manifestPath = path.join(directory, MAIN_DIRECTORY, 'AndroidManifest.xml');
  const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
  checkPermissions(manifest);
  checkActivity(manifest);
  checkReceivers(directory, manifest);
  checkStorage(directory, manifest);
  checkBuildScript(directory);
}
