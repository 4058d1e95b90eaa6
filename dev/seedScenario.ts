import { getLocalDate } from '@/lib/dates/wallClock';
import { createDefaultSettings } from '@/lib/settings/settings';
import type { Services } from '@/services/services';
import { seedStorage } from '@test/seedStorage';

import { createDemoData } from './data/demoData';
import { createGeneratedData } from './data/generatedData';
import { previewOptions } from './previewOptions';

/** Seeds only an empty store, so a reload keeps the user's edits. */
export async function seedScenario(services: Services): Promise<void> {
  const { scenario, largeScenario } = previewOptions;
  if (scenario === 'empty' || (await services.keyValueStore.listKeys()).length > 0) return;
  const today = getLocalDate(services.clock.getNow());
  const settings = createDefaultSettings(services.device.getLocale());
  const data =
    scenario === 'demo'
      ? createDemoData(today, settings)
      : createGeneratedData({ ...largeScenario, today, settings });
  await seedStorage(services, data);
}
