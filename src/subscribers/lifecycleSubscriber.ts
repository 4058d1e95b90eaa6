import { isEqual } from 'es-toolkit';

import { MS_PER_MINUTE } from '@/lib/dates/wallClock';
import type { LifecycleStatus } from '@/services/lifecycle';
import type { AppContext } from '@/store/appContext';
import { refreshToday } from '@/store/calendarActions';

import type { Subscriber } from './subscriber';

/** Reads the date and the locale again, and triggers the subscribers that run on resume. */
export function refreshFromDevice(app: AppContext): void {
  refreshToday(app);
  const locale = app.services.device.getLocale();
  app.store.setState(({ deviceLocale, resumeCount }) => ({
    deviceLocale: isEqual(locale, deviceLocale) ? deviceLocale : locale,
    resumeCount: resumeCount + 1,
  }));
}

/** Keeps `today`, `deviceLocale` and `lifecycleStatus` current. */
export function startLifecycleSubscriber(app: AppContext): Subscriber {
  const { clock, lifecycle } = app.services;
  let timer: ReturnType<typeof setTimeout>;

  // One timer aimed at midnight would miss it if the user changed the clock.
  function scheduleMinuteTick(): void {
    const delayMs = MS_PER_MINUTE - (clock.getNow().getTime() % MS_PER_MINUTE);
    timer = setTimeout(() => {
      refreshToday(app);
      scheduleMinuteTick();
    }, delayMs);
  }

  function handleStatus(lifecycleStatus: LifecycleStatus): void {
    // `active` opens the day of a tapped reminder. If `today` advanced after that, a selection on
    // yesterday would follow it.
    if (lifecycleStatus === 'active') refreshFromDevice(app);
    app.store.setState({ lifecycleStatus });
  }

  scheduleMinuteTick();
  const unsubscribe = lifecycle.subscribeToStatus(handleStatus);

  return {
    stop() {
      clearTimeout(timer);
      unsubscribe();
    },
  };
}
