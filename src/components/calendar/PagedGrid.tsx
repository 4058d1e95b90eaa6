import { useAppState } from '@/hooks/useApp';
import { useHolidayCaching } from '@/hooks/useHolidays';
import { getWeekRow, listMonthRows } from '@/lib/calendar/gridLayout';
import { getPageDate, getPageIndex, type PageUnit } from '@/lib/calendar/pagination';
import { getMonth, MAX_DATE, MIN_DATE, parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import type { WeekStart } from '@/lib/settings/settings';

import { Pager } from '../Pager';
import { DayGrid } from './DayGrid';

interface GridProps {
  unit: PageUnit;
  getRowHeight: (rowCount: number) => number;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

interface PagedGridProps extends GridProps {
  /** Any date of the page to show. */
  visibleDate: IsoDate;
  onVisibleDateChange: (date: IsoDate) => void;
}

/** Fills its parent with a month or a week that pages horizontally. */
export function PagedGrid({ visibleDate, onVisibleDateChange, ...gridProps }: PagedGridProps) {
  const { unit } = gridProps;
  const weekStart = useAppState((state) => state.data.settings.weekStart);
  useHolidayCaching(parseIsoDate(visibleDate).year);
  return (
    <Pager
      index={getPageIndex(unit, visibleDate, weekStart)}
      minIndex={getPageIndex(unit, MIN_DATE, weekStart)}
      maxIndex={getPageIndex(unit, MAX_DATE, weekStart)}
      onChange={(pageIndex) => onVisibleDateChange(getPageDate(unit, pageIndex, weekStart))}
      renderPage={(pageIndex, isCurrent) => (
        <GridPage
          {...gridProps}
          pageIndex={pageIndex}
          isCurrent={isCurrent}
          weekStart={weekStart}
        />
      )}
    />
  );
}

interface GridPageProps extends GridProps {
  pageIndex: number;
  isCurrent: boolean;
  weekStart: WeekStart;
}

function GridPage({
  unit,
  pageIndex,
  isCurrent,
  weekStart,
  getRowHeight,
  selectedDate,
  onSelect,
}: GridPageProps) {
  const date = getPageDate(unit, pageIndex, weekStart);
  const rows =
    unit === 'month' ? listMonthRows(getMonth(date), weekStart) : [getWeekRow(date, weekStart)];
  return (
    <DayGrid
      rows={rows}
      isReachable={isCurrent}
      rowHeight={getRowHeight(rows.length)}
      selectedDate={selectedDate}
      onSelect={onSelect}
    />
  );
}
