import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAppState } from '@/hooks/useApp';
import { useHolidays } from '@/hooks/useHolidays';
import { useLocalization } from '@/hooks/useLocalization';
import { parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import { listMilestonesOnDate } from '@/lib/dday/milestones';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

/** The holidays and D-Day milestones of `date`. */
export function DayLabels({ date }: { date: IsoDate }) {
  const { t } = useLocalization();
  const ddays = useAppState((state) => state.data.ddays);
  const holidayNames = useHolidays([parseIsoDate(date).year])[date];
  return (
    <>
      {holidayNames?.map((name) => (
        <DayLabel key={name} icon="flag" color="danger" text={name} />
      ))}
      {listMilestonesOnDate(ddays, date).map(({ dday, dayCount }) => (
        <DayLabel
          key={dday.id}
          icon="star"
          color="accent"
          text={t('calendar.milestone', { title: dday.title, count: dayCount })}
        />
      ))}
    </>
  );
}

function DayLabel({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: 10,
  },
  text: { flex: 1 },
});
