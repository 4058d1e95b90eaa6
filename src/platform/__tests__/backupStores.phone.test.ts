import { Platform } from 'react-native';

import { createBackupStores } from '../backupStores';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('@react-native-google-signin/google-signin', () => ({}));

it.each([
  ['ios', 'client-id', ['icloud', 'gdrive']],
  ['ios', undefined, ['icloud']],
  ['ios', '', ['icloud']],
  ['android', undefined, ['gdrive']],
] as const)('on %s with the iOS client id %p, offers %j', (system, clientId, expectedTargets) => {
  jest.replaceProperty(Platform, 'OS', system);

  expect(Object.keys(createBackupStores(clientId))).toEqual(expectedTargets);
});
