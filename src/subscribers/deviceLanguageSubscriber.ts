import type { AppContext } from '@/store/appContext';
import { applyDeviceLanguage } from '@/store/settingsActions';

import type { Subscriber } from './subscriber';

/** Synchronous, so that the first render after a launch already has the new font. */
export function startDeviceLanguageSubscriber(app: AppContext): Subscriber {
  const stop = app.store.subscribe(({ loadStatus, deviceLocale }, previous) => {
    const hasChanged = loadStatus !== previous.loadStatus || deviceLocale !== previous.deviceLocale;
    if (hasChanged && loadStatus === 'ready') applyDeviceLanguage(app);
  });
  return { stop };
}
