import { difference, union } from 'es-toolkit';

import type { AppData, Series, Task, TaskIndex } from '@/lib/model/types';
import { createSeriesIdResolver } from '@/lib/series/seriesIdResolver';
import { applyTaskChanges } from '@/lib/tasks/taskIndex';

import { diffTaskIndexes } from './diffTaskIndexes';
import { revertCategories } from './revertCategories';
import { mapVersions, revertList, revertRecord, type Versions } from './revertRecords';

/**
 * Reverts the change from `before` to `after` in `current`, and keeps every edit made since. The
 * cost is linear in the number of changed tasks. Settings are never reverted.
 */
export function revertChange(versions: Versions<AppData>): AppData {
  const { categories, repairCategoryId } = revertCategories(
    mapVersions(versions, (data) => data.categories),
  );
  const revertedSeries = revertList(
    mapVersions(versions, (data) => data.series),
    revertSeries,
  );
  const needsRepair = revertedSeries.some((series) => repairCategoryId(series) !== series);
  const series = needsRepair ? revertedSeries.map(repairCategoryId) : revertedSeries;
  const resolveSeriesId = createSeriesIdResolver(series);

  function repairSeriesId(task: Task): Task {
    const seriesId = resolveSeriesId(task);
    return seriesId === task.seriesId ? task : { ...task, seriesId };
  }

  const tasks = revertTasks(
    mapVersions(versions, (data) => data.tasks),
    (task) => repairSeriesId(repairCategoryId(task)),
  );
  const ddays = revertList(mapVersions(versions, (data) => data.ddays));
  return { ...versions.current, tasks, series, categories, ddays };
}

/** Merges `exceptions` date by date, because each one is a separate edit. */
function revertSeries(versions: Versions<Series | undefined>): Series | undefined {
  const { before, after, current } = versions;
  const reverted = revertRecord(versions);
  const isMerged = reverted !== before && reverted !== current;
  if (!isMerged || !reverted || !before || !after || !current) return reverted;
  const addedDates = difference(after.exceptions, before.exceptions);
  const removedDates = difference(before.exceptions, after.exceptions);
  const exceptions = union(difference(current.exceptions, addedDates), removedDates).sort();
  return { ...reverted, exceptions };
}

/** Passes tasks edited since to `repairTask` too: they may refer to a record that the undo removes. */
function revertTasks(indexes: Versions<TaskIndex>, repairTask: (task: Task) => Task): TaskIndex {
  const change = diffTaskIndexes(indexes.before, indexes.after);
  const laterEdits = diffTaskIndexes(indexes.after, indexes.current);
  const ids = new Set([
    ...laterEdits.added.keys(),
    ...change.removed.keys(),
    ...change.added.keys(),
  ]);

  const remove: Task[] = [];
  const put: Task[] = [];
  for (const id of ids) {
    const before = change.removed.get(id);
    const after = change.added.get(id);
    const current = laterEdits.added.get(id) ?? (laterEdits.removed.has(id) ? undefined : after);
    const reverted = revertRecord({ before, after, current });
    const repaired = reverted && repairTask(reverted);
    if (repaired === current) continue;
    if (current) remove.push(current);
    if (repaired) put.push(repaired);
  }
  return applyTaskChanges(indexes.current, { remove, put });
}
