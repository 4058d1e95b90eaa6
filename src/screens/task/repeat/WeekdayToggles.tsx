import { xor } from 'es-toolkit';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { getWeekday, listWeekDates, type IsoDate, type Weekday } from '@/lib/dates/isoDate';
import { createStylesHook } from '@/theme/theme';

const DISC_SIZE = 34;

interface WeekdayTogglesProps {
  date: IsoDate;
  /** Empty means the weekday of `date`. */
  value: readonly Weekday[];
  onChange: (weekdays: readonly Weekday[]) => void;
}

export function WeekdayToggles({ date, value, onChange }: WeekdayTogglesProps) {
  const { formatDate } = useLocalization();
  const styles = useStyles();
  const weekStart = useAppState((state) => state.data.settings.weekStart);
  const chosenWeekdays = value.length > 0 ? value : [getWeekday(date)];
  return (
    <View style={styles.row}>
      {listWeekDates(date, weekStart).map((weekDate) => {
        const weekday = getWeekday(weekDate);
        const isChosen = chosenWeekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatDate(weekDate, 'weekday')}
            aria-checked={isChosen}
            onPress={() => onChange(xor(chosenWeekdays, [weekday]))}
            style={styles.target}
          >
            <View style={[styles.disc, isChosen && styles.chosenDisc]}>
              <Text variant="label" color={isChosen ? 'onAccent' : 'text'} isInFixedShape>
                {formatDate(weekDate, 'narrowWeekday')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', paddingHorizontal: 4 },
  target: { flex: 1, height: 58, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  chosenDisc: { backgroundColor: colors.accent },
}));
