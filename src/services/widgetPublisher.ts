import type { WidgetSnapshot } from '@/lib/widgets/widgetSnapshot';

export interface WidgetPublisher {
  /** Stores `snapshot` where the widgets read it, and redraws them. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
}
