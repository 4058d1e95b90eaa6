import { useEffect, useEffectEvent } from 'react';

import { useApp } from './useApp';

/** Calls `onRequest` each time a widget, reminder or search result asks for the Calendar screen. */
export function useCalendarRequest(onRequest: () => void): void {
  const { store } = useApp();
  const handleRequest = useEffectEvent(onRequest);
  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.calendarRequestCount !== previousState.calendarRequestCount) handleRequest();
      }),
    [store],
  );
}
