import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppContext } from '@/store/appContext';
import type { AppState } from '@/store/appState';

export const AppReactContext = createContext<AppContext | null>(null);

/** Returns the first argument of every store action. */
export function useApp(): AppContext {
  const app = use(AppReactContext);
  if (app === null) throw new Error('useApp requires an AppReactContext provider');
  return app;
}

/** `selector` must return the same reference for the same state. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useApp().store, selector);
}
