import { View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import type { Localization } from '@/i18n/localization';
import { countDaysBetween, type IsoDate } from '@/lib/dates/isoDate';
import { formatDayCounter, getMilestoneProgress, getNextMilestone } from '@/lib/dday/milestones';
import type { DDay } from '@/lib/model/types';
import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface DDayCardProps {
  dday: DDay;
  today: IsoDate;
  onPress: () => void;
}

function describeNextMilestone(
  startDate: IsoDate,
  today: IsoDate,
  { t, formatMonthDay }: Localization,
) {
  const { date, dayCount } = getNextMilestone(startDate, today);
  const dateText = formatMonthDay(date, today);
  const isToday = date === today;
  return {
    isToday,
    summary: t('dday.nextMilestone', { count: dayCount, date: dateText }),
    countdown: isToday
      ? t('common.today')
      : t('dday.inDays', { count: countDaysBetween(today, date) }),
  };
}

export function DDayCard({ dday: { title, startDate }, today, onPress }: DDayCardProps) {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const styles = useStyles();

  const hasStarted = startDate <= today;
  const counterText = formatDayCounter(startDate, today);
  const startText = t(hasStarted ? 'dday.since' : 'dday.starts', {
    date: formatDate(startDate, 'monthDayYear'),
  });
  const milestone = describeNextMilestone(startDate, today, localization);
  const milestoneTexts = hasStarted ? [milestone.summary, milestone.countdown] : [];

  return (
    <Touchable
      aria-label={[title, counterText, startText, ...milestoneTexts].join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {startText}
          </Text>
        </View>
        <Text variant="counter" color="accent" isInFixedShape>
          {counterText}
        </Text>
      </View>
      {hasStarted && (
        <View aria-hidden style={styles.milestone}>
          <ProgressBar
            label={milestone.summary}
            fraction={getMilestoneProgress(startDate, today)}
          />
          <View style={styles.captions}>
            <Text variant="caption" color="secondaryText">
              {milestone.summary}
            </Text>
            <Text variant="captionStrong" color={milestone.isToday ? 'accent' : 'secondaryText'}>
              {milestone.countdown}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  milestone: { gap: SPACING.sm },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
