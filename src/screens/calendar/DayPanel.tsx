import { useState } from 'react';

import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { listChecklistItems } from '@/lib/tasks/checklist';
import { listReorderableTasks } from '@/lib/tasks/taskEdits';
import { showToast } from '@/store/dataActions';

import { Checklist } from './Checklist';
import { DayHeader } from './DayHeader';
import { MAX_REORDER_COUNT, ReorderPanel } from './ReorderPanel';

/** The selected date: its header and checklist, or its reorder mode. */
export function DayPanel() {
  const app = useApp();
  const { t } = useLocalization();
  const date = useAppState((state) => state.selectedDate);
  const data = useAppState((state) => state.data);
  const [reorderDate, setReorderDate] = useState<IsoDate | null>(null);
  const items = listChecklistItems(data, date);

  if (reorderDate !== null && reorderDate !== date) setReorderDate(null);

  // Reads the store, so that the callback is stable and an edit does not re-render every row.
  function startReordering() {
    const state = app.store.getState();
    const taskCount = listReorderableTasks(state.data.tasks, state.selectedDate).length;
    if (taskCount > MAX_REORDER_COUNT) {
      showToast(app, { message: t('calendar.reorder.tooManyTasks', { limit: MAX_REORDER_COUNT }) });
    } else if (taskCount > 1) {
      app.services.haptics.playFeedback('selection');
      setReorderDate(state.selectedDate);
    }
  }

  if (reorderDate === date) return <ReorderPanel date={date} onDone={() => setReorderDate(null)} />;
  return (
    <>
      <DayHeader date={date} items={items} />
      <Checklist key={date} date={date} items={items} onReorder={startReordering} />
    </>
  );
}
