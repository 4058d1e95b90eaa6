import { shallow } from 'zustand/vanilla/shallow';

import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';

export interface Subscriber {
  /** Resolves when no pass is running or queued. Absent when all of the work is synchronous. */
  waitUntilIdle?: () => Promise<void>;
  stop: () => void;
}

interface SubscriberOptions {
  /** Identifies the subscriber in the error log. */
  name: string;
  /** A pass runs at the start, and whenever one of these values changes by reference. */
  selectInputs: (state: AppState) => unknown[];
  runPass: (state: AppState) => Promise<void>;
}

/**
 * Runs one pass at a time, and queues one more if the inputs changed meanwhile. No pass runs unless
 * the data is loaded, so a failed load never replaces stored data, reminders or widgets.
 */
export function startSubscriber(
  { store }: AppContext,
  { name, selectInputs, runPass }: SubscriberOptions,
): Required<Subscriber> {
  let inputs: unknown[] | null = null;
  let isQueued = false;
  let isStopped = false;
  let lastPass = Promise.resolve();

  async function runQueuedPass(): Promise<void> {
    isQueued = false;
    const state = store.getState();
    if (isStopped || state.loadStatus !== 'ready') return;
    try {
      await runPass(state);
    } catch (error) {
      console.error(`Subscriber pass failed: name=${name}`, error);
    }
  }

  function handleState(state: AppState): void {
    const previousInputs = inputs;
    inputs = state.loadStatus === 'ready' ? selectInputs(state) : null;
    if (isQueued || shallow(inputs, previousInputs)) return;
    isQueued = true;
    lastPass = lastPass.then(runQueuedPass);
  }

  const unsubscribe = store.subscribe(handleState);
  handleState(store.getState());

  return {
    async waitUntilIdle() {
      let awaitedPass;
      while (awaitedPass !== lastPass) {
        awaitedPass = lastPass;
        await awaitedPass;
      }
    },
    stop() {
      isStopped = true;
      unsubscribe();
    },
  };
}
