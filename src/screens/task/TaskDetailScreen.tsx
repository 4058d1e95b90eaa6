import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppState } from '@/hooks/useApp';
import type { IsoDate } from '@/lib/dates/isoDate';
import { findItemSeries } from '@/lib/series/seriesList';
import { findChecklistItem } from '@/lib/tasks/checklist';

import { TaskForm } from './TaskForm';

type TaskDetailScreenProps = StaticScreenProps<{ date: IsoDate; itemKey: string }>;

export function TaskDetailScreen({ route }: TaskDetailScreenProps) {
  const { date, itemKey } = route.params;
  const navigation = useNavigation();
  const item = useAppState(({ data }) => findChecklistItem(data, date, itemKey));
  const series = useAppState(({ data }) => item && findItemSeries(data, item));

  // Once the item is moved or deleted, the closing screen keeps showing its last version.
  const [source, setSource] = useState(item && { item, series });
  if (item && (item !== source?.item || series !== source.series)) setSource({ item, series });

  useEffect(() => {
    if (!source) navigation.goBack();
  }, [source, navigation]);

  return source && <TaskForm source={source} isItemRemoved={item === null} />;
}
