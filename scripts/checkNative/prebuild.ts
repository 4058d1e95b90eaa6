import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { difference } from 'es-toolkit';

import { checkAndroidProject } from './androidProject';
import { checkAndroidResources } from './androidResources';
import { checkIosProject } from './iosProject';
import { PROJECT_ROOT, runCommand } from './project';
import { runCheck } from './runCheck';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'package.json',
  'tsconfig.json',
  'assets/icons',
  'modules',
  'plugins',
  'src',
  'targets',
];

/** These differ from the defaults, so the checks also show that each variable takes effect. */
const ACCOUNT_VARIABLES = {
  EXPO_PUBLIC_APP_ID: 'org.example.check',
  APPLE_TEAM_ID: 'TEAM123456',
  ICLOUD_CONTAINER_ID: 'iCloud.org.example.shared',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '123-check.apps.googleusercontent.com',
  BUILD_NUMBER: '7',
};

const SHARED_MODULES = ['expo-background-task', 'expo-notifications', 'expo-secure-store'];

const EXPECTED_MODULES = {
  apple: [...SHARED_MODULES, '@bacons/apple-targets', 'icloud-documents'],
  android: [...SHARED_MODULES, 'app-switcher-privacy', 'glance-widgets', 'google-access-token'],
};

function listAutolinkedModules(directory: string, platform: string): string[] {
  const args = ['resolve', '--platform', platform, '--json'];
  const output = runCommand(directory, 'expo-modules-autolinking', args);
  const { modules } = JSON.parse(output) as { modules: { packageName: string }[] };
  return modules.map(({ packageName }) => packageName);
}

export async function checkPrebuild(directory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runCommand(directory, 'expo', ['prebuild', '--no-install'], ACCOUNT_VARIABLES);

  checkIosProject(directory);
  await checkAndroidProject(directory);
  await checkAndroidResources(directory);
  for (const [platform, expectedModules] of Object.entries(EXPECTED_MODULES)) {
    runCheck(`${platform}: autolinking finds the native modules`, () => {
      assert.deepEqual(difference(expectedModules, listAutolinkedModules(directory, platform)), []);
    });
  }
}
