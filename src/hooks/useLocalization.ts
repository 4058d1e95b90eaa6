import type { Localization } from '@/i18n/localization';
import { selectLocalization } from '@/store/selectors';

import { useAppState } from './useApp';

export function useLocalization(): Localization {
  return useAppState(selectLocalization);
}
