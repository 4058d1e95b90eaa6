import { memoize, range } from 'es-toolkit';

import type { Localization } from '@/i18n/localization';
import { parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import { memoizeByReference } from '@/lib/memoizeByReference';
import {
  MAX_WIDGET_ROW_COUNT,
  type WidgetFormatter,
  type WidgetSource,
} from '@/lib/widgets/buildWidgetSnapshot';
import { getCategoryColors } from '@/theme/categoryColors';

import type { AppState } from './appState';
import { selectAreTitlesHidden, selectLocalization } from './selectors';

function createWidgetFormatter({ t, formatDate, formatTime }: Localization): WidgetFormatter {
  return {
    labels: {
      today: t('common.today'),
      tomorrow: t('common.tomorrow'),
      expired: t('widgets.expired'),
    },
    messages: {
      tasks: '',
      empty: t('widgets.empty'),
      allDone: t('widgets.allDone'),
      titlesHidden: t('widgets.titlesHidden'),
    },
    summaries: { empty: t('widgets.empty'), allDone: t('common.allDone') },
    formatHeading: memoize((date: IsoDate) =>
      t('widgets.heading', {
        weekday: formatDate(date, 'shortWeekday'),
        day: String(parseIsoDate(date).day),
      }),
    ),
    formatCount: memoize((count: number) => ({
      countSuffix: t('widgets.countSuffix', { count }),
      summary: t('widgets.tasksLeft', { count }),
      overflowLabels: range(MAX_WIDGET_ROW_COUNT + 1).map((rowCount) =>
        count > rowCount ? t('widgets.overflow', { count: count - rowCount }) : '',
      ),
    })),
    formatTime,
    getColors: (categoryColor) => ({
      lightColor: getCategoryColors(categoryColor, 'light').marker,
      darkColor: getCategoryColors(categoryColor, 'dark').marker,
    }),
  };
}

/** Cached, because the snapshot is rebuilt on every edit and holds about 150 translated strings. */
const getWidgetFormatter = memoizeByReference(createWidgetFormatter);

/** Returns a new object on every call: compare its fields. */
export function selectWidgetSource(state: AppState): WidgetSource {
  return {
    data: state.data,
    today: state.today,
    areTitlesHidden: selectAreTitlesHidden(state),
    formatter: getWidgetFormatter(selectLocalization(state)),
  };
}
