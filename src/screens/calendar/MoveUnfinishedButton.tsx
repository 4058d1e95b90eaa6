import { useState } from 'react';
import { View } from 'react-native';

import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/sheet/Sheet';
import { Text } from '@/components/Text';
import { useApp, useAppState } from '@/hooks/useApp';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { countOverdueTasks } from '@/lib/tasks/overdueTasks';
import { showToast } from '@/store/dataActions';
import { moveOverdueTasks } from '@/store/taskActions';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { OverdueTaskList } from './OverdueTaskList';

export function MoveUnfinishedButton() {
  const app = useApp();
  const { t, formatNumber } = useLocalization();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const today = useAppState((state) => state.today);
  const overdueCount = useAppState((state) => countOverdueTasks(state.data.tasks, state.today));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasOverdueTasks = overdueCount > 0;

  function handlePress() {
    if (hasOverdueTasks) setIsSheetOpen(true);
    else showToast(app, { message: t('calendar.moveUnfinished.nothingToMove') });
  }

  function moveToDate(date: IsoDate) {
    setIsSheetOpen(false);
    moveOverdueTasks(app, date);
  }

  return (
    <>
      <Pill
        tone={hasOverdueTasks ? 'accent' : 'muted'}
        icon={isNarrow ? undefined : 'arrow-redo'}
        label={t('calendar.moveUnfinished.button')}
        onPress={handlePress}
        trailing={
          hasOverdueTasks && (
            <View style={styles.badge}>
              <Text variant="chip" color="onAccent" isInFixedShape>
                {formatNumber(overdueCount)}
              </Text>
            </View>
          )
        }
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <OverdueTaskList key={today} today={today} onMove={moveToDate} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -3,
    paddingHorizontal: 5,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
