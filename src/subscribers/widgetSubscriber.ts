import { buildWidgetSnapshot } from '@/lib/widgets/buildWidgetSnapshot';
import type { AppContext } from '@/store/appContext';
import { selectAreTitlesHidden, selectLocalization } from '@/store/selectors';
import { getWidgetFormatter } from '@/store/widgetFormatter';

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
    buildOutput: (state) =>
      buildWidgetSnapshot({
        data: state.data,
        today: state.today,
        areTitlesHidden: selectAreTitlesHidden(state),
        formatter: getWidgetFormatter(selectLocalization(state)),
      }),
    publishOutput: (snapshot) => app.services.widgetPublisher.publishSnapshot(snapshot),
  });
}
