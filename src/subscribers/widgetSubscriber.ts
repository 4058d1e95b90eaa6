import { buildWidgetSnapshot } from '@/lib/widgets/buildWidgetSnapshot';
import type { AppContext } from '@/store/appContext';
import { selectAreTitlesHidden, selectLocalization } from '@/store/selectors';
import { selectWidgetSource } from '@/store/widgetSource';

import { startOutputSubscriber } from './outputSubscriber';
import type { Subscriber } from './subscriber';

export function startWidgetSubscriber(app: AppContext): Subscriber {
  return startOutputSubscriber(app, {
    name: 'widget',
    selectInputs: (state) => [
      state.data,
      state.today,
      selectAreTitlesHidden(state),
      selectLocalization(state),
    ],
    buildOutput: (state) => buildWidgetSnapshot(selectWidgetSource(state)),
    publishOutput: (snapshot) => app.services.widgetPublisher.publishSnapshot(snapshot),
  });
}
