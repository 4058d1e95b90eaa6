import assert from 'node:assert/strict';
import path from 'node:path';

import plist from '@expo/plist';
import { difference } from 'es-toolkit';
import { IOSConfig, type InfoPlist } from 'expo/config-plugins';

import { LANGUAGES } from '@/lib/settings/languages';

import { listFiles, readText } from './project';
import { runCheck } from './runCheck';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

function readPlist(directory: string, file: string): InfoPlist {
  return plist.parse(readText(directory, file)) as InfoPlist;
}

function readBuildSetting(directory: string, targetName: string, key: string): string {
  const configuration = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
    IOSConfig.XcodeUtils.getPbxproj(directory),
    { targetName, buildConfiguration: 'Release' },
  ) as { buildSettings: Record<string, string | number> };
  return IOSConfig.XcodeUtils.unquote(String(configuration.buildSettings[key]));
}

function readEntitlements(directory: string, targetName: string): InfoPlist {
  const file = readBuildSetting(directory, targetName, 'CODE_SIGN_ENTITLEMENTS');
  return readPlist(directory, `ios/${file}`);
}

function checkInfoPlist(directory: string) {
  const info = readPlist(directory, 'ios/Jotday/Info.plist');
  const schemes = IOSConfig.Scheme.getSchemesFromPlist(info);

  runCheck('ios: the app adopts the scene life cycle', () => {
    assert.match(JSON.stringify(info.UIApplicationSceneManifest), /EXExpoAppSceneDelegate/);
    const appDelegate = readText(directory, 'ios/Jotday/AppDelegate.swift');
    assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  });

  runCheck('ios: the app and Google Sign-In URL schemes are registered', () => {
    assert.deepEqual(difference(['jotday', 'com.googleusercontent.apps.123-check'], schemes), []);
  });

  runCheck('ios: the background task is permitted, and remote notifications are not', () => {
    assert.deepEqual(new Set(info.UIBackgroundModes as string[]), new Set(['fetch', 'processing']));
    assert.deepEqual(info.BGTaskSchedulerPermittedIdentifiers, [
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  runCheck('ios: device backups include AsyncStorage', () => {
    assert.equal(info.RCTAsyncStorageExcludeFromBackup, false);
  });

  runCheck('ios: iPhones stay in portrait', () => {
    assert.deepEqual(info.UISupportedInterfaceOrientations, ['UIInterfaceOrientationPortrait']);
  });

  runCheck('ios: iPads rotate and support Split View', () => {
    assert.equal((info['UISupportedInterfaceOrientations~ipad'] as string[]).length, 4);
    assert.equal(info.UIRequiresFullScreen, false);
  });

  runCheck('ios: the Face ID prompt is translated into every language', () => {
    assert.match(info.NSFaceIDUsageDescription as string, /unlock Jotday/);
    for (const language of LANGUAGES) {
      const file = `ios/Jotday/Supporting/${language}.lproj/InfoPlist.strings`;
      assert.match(readText(directory, file), /^NSFaceIDUsageDescription = "[^"]+";$/m);
    }
  });
}

function checkCapabilities(directory: string) {
  const entitlements = readEntitlements(directory, 'Jotday');

  runCheck('ios: there is no push entitlement', () => {
    assert.equal(entitlements['aps-environment'], undefined);
  });

  runCheck('ios: iCloud Documents uses the configured container only', () => {
    assert.deepEqual(entitlements['com.apple.developer.icloud-services'], ['CloudDocuments']);
    for (const key of ['icloud-container-identifiers', 'ubiquity-container-identifiers']) {
      assert.deepEqual(entitlements[`com.apple.developer.${key}`], ['iCloud.org.example.shared']);
    }
  });

  for (const targetDirectory of ['ios/Jotday', 'targets/widget']) {
    runCheck(`ios: ${targetDirectory} declares no tracking and no collected data`, () => {
      const manifest = readPlist(directory, `${targetDirectory}/PrivacyInfo.xcprivacy`);
      assert.equal(manifest.NSPrivacyTracking, false);
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    });
  }
}

function checkImages(directory: string) {
  const catalog = path.join(directory, 'ios/Jotday/Images.xcassets');

  runCheck('ios: the icon has dark and tinted variants', () => {
    assert.match(readText(catalog, 'AppIcon.appiconset/Contents.json'), /"dark".*"tinted"/s);
  });

  runCheck('ios: the splash screen has a dark variant', () => {
    assert.match(readText(catalog, 'SplashScreenLogo.imageset/Contents.json'), /"dark"/);
    assert.match(readText(catalog, 'SplashScreenBackground.colorset/Contents.json'), /"dark"/);
  });
}

function checkWidgetTarget(directory: string) {
  const readAppSetting = (key: string) => readBuildSetting(directory, 'Jotday', key);
  const readWidgetSetting = (key: string) => readBuildSetting(directory, 'JotdayWidgets', key);

  runCheck('ios: the app embeds the widget extension', () => {
    const project = readText(directory, 'ios/Jotday.xcodeproj/project.pbxproj');
    assert.match(project, /JotdayWidgets\.appex in Embed Foundation Extensions/);
  });

  runCheck('ios: both targets have the App Group that the widget computes from its id', () => {
    const expectedGroups = [`group.${readWidgetSetting('PRODUCT_BUNDLE_IDENTIFIER')}`];
    assert.deepEqual(expectedGroups, ['group.org.example.check.widget']);
    assert.deepEqual(readEntitlements(directory, 'Jotday')[APP_GROUPS_KEY], expectedGroups);
    assert.deepEqual(readEntitlements(directory, 'JotdayWidgets')[APP_GROUPS_KEY], expectedGroups);
  });

  runCheck('ios: both targets deploy to iOS 16.4', () => {
    assert.equal(readAppSetting('IPHONEOS_DEPLOYMENT_TARGET'), '16.4');
    assert.equal(readWidgetSetting('IPHONEOS_DEPLOYMENT_TARGET'), '16.4');
  });

  runCheck('ios: both targets are signed by the configured team', () => {
    assert.equal(readAppSetting('DEVELOPMENT_TEAM'), 'TEAM123456');
    assert.equal(readWidgetSetting('DEVELOPMENT_TEAM'), 'TEAM123456');
  });

  runCheck('ios: both targets have the configured build number', () => {
    assert.equal(readPlist(directory, 'ios/Jotday/Info.plist').CFBundleVersion, '7');
    assert.equal(readWidgetSetting('CURRENT_PROJECT_VERSION'), '7');
  });

  runCheck('ios: every string key in the widget sources exists in every language', () => {
    const widgetDirectory = path.join(directory, 'targets/widget');
    const { strings } = JSON.parse(readText(widgetDirectory, 'Localizable.xcstrings')) as {
      strings: Record<string, { localizations: object }>;
    };
    const keys = listFiles(widgetDirectory, /\.swift$/).flatMap(
      (file) => readText(file).match(/\bwidget_\w+/g) ?? [],
    );
    assert.notEqual(keys.length, 0);
    for (const key of keys) {
      const languages = Object.keys(strings[key]?.localizations ?? {});
      assert.deepEqual(difference(LANGUAGES, languages), [], `Missing translations: key=${key}`);
    }
  });
}

export function checkIosProject(directory: string): void {
  checkInfoPlist(directory);
  checkCapabilities(directory);
  checkImages(directory);
  checkWidgetTarget(directory);
}
