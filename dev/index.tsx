import '@expo/metro-runtime';
import './browserFixes';

import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { previewOptions } from './previewOptions';
import { seedScenario } from './seedScenario';
import { createDevServices } from './standIns/devServices';
import { injectStorageFailure } from './standIns/devStorage';

async function startPreview(): Promise<void> {
  const services = createDevServices();

  const seedStartMs = performance.now();
  await seedScenario(services);
  const seedDurationMs = performance.now() - seedStartMs;

  const { storageFailure } = previewOptions;
  if (storageFailure) injectStorageFailure(services.keyValueStore, storageFailure);

  Object.assign(window, {
    getDevState: () => ({
      scheduledNotifications: services.notifier.listScheduledNotifications(),
      badgeCount: services.notifier.getBadgeCount(),
      widgetSnapshot: services.widgetPublisher.snapshot,
      seedDurationMs,
    }),
  });

  registerRootComponent(() => <App services={services} />);
}

void startPreview();
