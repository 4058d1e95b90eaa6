import { noop } from 'es-toolkit';

import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';
import { loadData, saveData } from '@/store/persistenceActions';

import { startSubscriber, type Subscriber } from './subscriber';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Commits every change at once. Retries a failed commit with exponential backoff and on resume. */
export function startPersistenceSubscriber(app: AppContext): Required<Subscriber> {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(delayMs: number): void {
    retryTimer = setTimeout(() => {
      scheduleRetry(Math.min(delayMs * 2, MAX_RETRY_DELAY_MS));
      void saveData(app);
    }, delayMs);
  }

  function handleFailures(state: AppState, previous: AppState): void {
    if (!state.hasSaveFailed) clearTimeout(retryTimer);
    else if (!previous.hasSaveFailed) scheduleRetry(INITIAL_RETRY_DELAY_MS);

    // A load can fail in a background launch, long before the user opens the app.
    const hasResumed = state.resumeCount !== previous.resumeCount;
    if (hasResumed && state.loadStatus === 'failed') void loadData(app);
  }

  const unsubscribe = app.store.subscribe(handleFailures);
  const subscriber = startSubscriber(app, {
    name: 'persistence',
    selectInputs: (state) => [state.data, state.backup.backedUpData, state.resumeCount],
    runPass: () => saveData(app),
  });

  return {
    async waitUntilIdle() {
      await subscriber.waitUntilIdle();
      // Retries run outside the passes.
      await app.repository.runExclusive(noop);
    },
    stop() {
      subscriber.stop();
      unsubscribe();
      clearTimeout(retryTimer);
    },
  };
}
