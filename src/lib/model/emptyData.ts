import type { Settings } from '@/lib/settings/settings';

import type { AppData } from './types';

export function createEmptyData(settings: Settings): AppData {
  return { tasks: {}, series: [], categories: [], ddays: [], settings };
}
