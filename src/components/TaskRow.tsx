import { memo } from 'react';

import { useApp } from '@/hooks/useApp';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import type { Task } from '@/lib/model/types';
import { setItemDone } from '@/store/taskActions';

import { TaskCard, type TaskCardProps } from './TaskCard';

interface TaskRowProps extends Pick<
  TaskCardProps,
  'titleContent' | 'details' | 'isCompact' | 'bodyProps'
> {
  item: Task;
}

/** A `TaskCard` whose checkbox updates the store. */
export const TaskRow = memo(function TaskRow({ item, ...cardProps }: TaskRowProps) {
  const app = useApp();
  const category = useCategoriesById().get(item.categoryId);

  function toggleItem() {
    app.services.haptics.playFeedback('light');
    setItemDone(app, item, !item.done);
  }

  return (
    <TaskCard
      title={item.title}
      isDone={item.done}
      category={category}
      onToggle={toggleItem}
      {...cardProps}
    />
  );
});
