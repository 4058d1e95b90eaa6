import { isEqual } from 'es-toolkit';

import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';

import { startSubscriber, type Subscriber } from './subscriber';

interface OutputSubscriberOptions<Output> {
  name: string;
  selectInputs: (state: AppState) => unknown[];
  /** Returns null when nothing can be published. */
  buildOutput: (state: AppState) => Output | null;
  publishOutput: (output: Output) => Promise<void>;
}

/**
 * Publishes an output when its value changes. A resume publishes it regardless, because the
 * published copy cannot be read back, and an erase or the user may have removed it.
 */
export function startOutputSubscriber<Output>(
  app: AppContext,
  { name, selectInputs, buildOutput, publishOutput }: OutputSubscriberOptions<Output>,
): Subscriber {
  let lastPublication: { output: Output; resumeCount: number } | null = null;

  return startSubscriber(app, {
    name,
    selectInputs: (state) => [state.resumeCount, ...selectInputs(state)],
    async runPass(state) {
      const output = buildOutput(state);
      if (output === null) return;
      const publication = { output, resumeCount: state.resumeCount };
      if (isEqual(publication, lastPublication)) return;
      // A call that rejects may still have replaced the published copy.
      lastPublication = null;
      await publishOutput(output);
      lastPublication = publication;
    },
  });
}
