import type { AppContext } from './appContext';
import { requestNotificationPermission } from './notificationActions';

/** Increments `openEditorCount`, and returns the function that decrements it. */
export function registerOpenEditor({ store }: AppContext): () => void {
  const addToCount = (delta: number) =>
    store.setState(({ openEditorCount }) => ({ openEditorCount: openEditorCount + delta }));
  addToCount(1);
  return () => addToCount(-1);
}

export function openQuickEntry({ store }: AppContext): void {
  store.setState({ isQuickEntryOpen: true, toast: null });
}

/** The badge needs notification permission, and it is first useful once there are tasks. */
export function closeQuickEntry(app: AppContext): void {
  app.store.setState({ isQuickEntryOpen: false });
  if (app.store.getState().data.settings.badgeOn) void requestNotificationPermission(app);
}
