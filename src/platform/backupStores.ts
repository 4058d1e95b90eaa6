import { Platform } from 'react-native';

import type { Services } from '@/services/services';

import { requireGoogleAccessToken } from '../../modules/google-access-token';
import { requireICloudDocuments } from '../../modules/icloud-documents';
import { createDriveBackupStore } from './drive/driveBackupStore';
import { createGoogleTokenProvider } from './drive/googleTokenProvider';
import { createICloudBackupStore } from './iCloudBackupStore';

export function createBackupStores(
  googleIosClientId: string | undefined,
): Services['backupStores'] {
  const stores: Services['backupStores'] = {};
  if (Platform.OS === 'ios') stores.icloud = createICloudBackupStore(requireICloudDocuments());
  // On iOS, Google Sign-In cannot be configured without a client id.
  if (Platform.OS === 'android' || googleIosClientId) {
    const androidModule = Platform.OS === 'android' ? requireGoogleAccessToken() : undefined;
    const tokenProvider = createGoogleTokenProvider(googleIosClientId, androidModule);
    stores.gdrive = createDriveBackupStore(tokenProvider);
  }
  return stores;
}
