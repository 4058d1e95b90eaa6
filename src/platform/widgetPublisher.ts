import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';

import type { WidgetPublisher } from '@/services/widgetPublisher';

import { requireGlanceWidgets } from '../../modules/glance-widgets';
import { APP_GROUP_ID } from './appIdentifiers';

/** The UserDefaults key that `SnapshotStore.swift` reads. */
const SNAPSHOT_KEY = 'widgetSnapshot';

function createWidgetKitPublisher(): WidgetPublisher {
  const storage = new ExtensionStorage(APP_GROUP_ID);
  return {
    publishSnapshot(snapshot) {
      storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
      ExtensionStorage.reloadWidget();
      return Promise.resolve();
    },
    clearSnapshot() {
      storage.remove(SNAPSHOT_KEY);
      ExtensionStorage.reloadWidget();
      return Promise.resolve();
    },
  };
}

function createGlancePublisher(): WidgetPublisher {
  const glanceWidgets = requireGlanceWidgets();
  return {
    publishSnapshot: (snapshot) => glanceWidgets.writeSnapshot(JSON.stringify(snapshot)),
    clearSnapshot: () => glanceWidgets.writeSnapshot(null),
  };
}

export function createWidgetPublisher(): WidgetPublisher {
  return Platform.OS === 'ios' ? createWidgetKitPublisher() : createGlancePublisher();
}
