import type { WidgetSnapshot } from '@/lib/widgets/widgetSnapshot';

export function createFakeWidgetPublisher() {
  let snapshot: WidgetSnapshot | null = null;
  return {
    get snapshot() {
      return snapshot;
    },
    async publishSnapshot(nextSnapshot: WidgetSnapshot) {
      snapshot = nextSnapshot;
    },
    async clearSnapshot() {
      snapshot = null;
    },
  };
}
