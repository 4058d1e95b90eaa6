import { PagedGrid } from '@/components/calendar/PagedGrid';
import { useApp, useAppState } from '@/hooks/useApp';
import type { PageUnit } from '@/lib/calendar/pagination';
import { selectDate, showPage } from '@/store/calendarActions';

interface CalendarGridProps {
  unit: PageUnit;
  getRowHeight: (rowCount: number) => number;
}

/** A `PagedGrid` whose page and selection are those of the store. */
export function CalendarGrid(props: CalendarGridProps) {
  const app = useApp();
  const visibleDate = useAppState((state) => state.visibleDate);
  const selectedDate = useAppState((state) => state.selectedDate);
  return (
    <PagedGrid
      {...props}
      visibleDate={visibleDate}
      selectedDate={selectedDate}
      onVisibleDateChange={(date) => showPage(app, props.unit, date)}
      onSelect={(date) => selectDate(app, date)}
    />
  );
}
