import { isLoaded, loadAsync, type FontSource } from 'expo-font';
import { useEffect, useState } from 'react';

import type { FontId } from '@/lib/settings/fontCoverage';
import { getFont, type HandwritingFont } from '@/theme/fonts';

import { useLocalization } from './useLocalization';

type FontStatus = 'loading' | 'loaded' | 'failed';

/** Unlike `useFonts`, loads again when `family` changes. A null `asset` loads nothing. */
export function useFontStatus(family: string, asset: FontSource | null): FontStatus {
  const [statusByFamily, setStatusByFamily] = useState<Record<string, FontStatus>>({});
  const status = statusByFamily[family] ?? (isLoaded(family) ? 'loaded' : 'loading');

  useEffect(() => {
    if (asset === null || status !== 'loading') return;
    const setStatus = (result: FontStatus) =>
      setStatusByFamily((statuses) => ({ ...statuses, [family]: result }));
    loadAsync(family, asset).then(
      () => setStatus('loaded'),
      (error: unknown) => {
        console.error(`Font failed to load: family=${family}`, error);
        setStatus('failed');
      },
    );
  }, [family, asset, status]);

  return status;
}

/** Loads the font, and returns null until it can be drawn. */
export function useHandwritingFont(fontId: FontId): HandwritingFont | null {
  const font = getFont(fontId, useLocalization().language);
  return useFontStatus(font.family, font.asset) === 'loaded' ? font : null;
}
