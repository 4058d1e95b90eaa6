import { Platform } from 'react-native';

import type { AppSwitcherPrivacy } from '@/services/appSwitcherPrivacy';

import { requireAppSwitcherPrivacy } from '../../modules/app-switcher-privacy';

export function createAppSwitcherPrivacy(): AppSwitcherPrivacy {
  return {
    async setPreviewHidden(isHidden) {
      if (Platform.OS === 'android') await requireAppSwitcherPrivacy().setPreviewHidden(isHidden);
    },
  };
}
