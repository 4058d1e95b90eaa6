import { StyleSheet, View } from 'react-native';

import { ROW_INSET } from '@/components/GroupedList';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalization } from '@/hooks/useLocalization';
import type { Milestone } from '@/lib/dday/milestones';
import { SPACING } from '@/theme/metrics';

type MilestoneStatus = 'reached' | 'next' | 'upcoming';

const STATUS_ICONS: Record<MilestoneStatus, IconName> = {
  reached: 'checkmark-circle',
  next: 'flag',
  upcoming: 'ellipse-outline',
};

interface MilestoneRowProps {
  milestone: Milestone;
  nextMilestone: Milestone;
}

function getStatus(milestone: Milestone, nextMilestone: Milestone): MilestoneStatus {
  if (milestone.dayCount === nextMilestone.dayCount) return 'next';
  return milestone.dayCount < nextMilestone.dayCount ? 'reached' : 'upcoming';
}

export function MilestoneRow({ milestone, nextMilestone }: MilestoneRowProps) {
  const { t, formatDate } = useLocalization();
  const isNarrow = useIsNarrowWindow();
  const status = getStatus(milestone, nextMilestone);
  const isEmphasized = status === 'next' || milestone.isMajor;
  const name = t('dday.dayCount', { count: milestone.dayCount });
  const date = formatDate(milestone.date, isNarrow ? 'monthDayYear' : 'weekdayMonthDayYear');
  return (
    <View
      accessible
      aria-label={t(`dday.milestoneLabels.${status}`, { milestone: name, date })}
      style={styles.row}
    >
      <Icon
        name={milestone.isMajor ? 'star' : STATUS_ICONS[status]}
        color={isEmphasized && status !== 'reached' ? 'accent' : 'secondaryText'}
      />
      <View style={styles.texts}>
        <Text
          variant={isEmphasized ? 'bodyStrong' : 'body'}
          color={status === 'reached' ? 'secondaryText' : 'text'}
        >
          {name}
        </Text>
        <Text
          variant="detail"
          color={status === 'next' ? 'accent' : 'secondaryText'}
          style={isEmphasized && styles.emphasizedDate}
        >
          {date}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: ROW_INSET,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  emphasizedDate: { fontWeight: '600' },
});
