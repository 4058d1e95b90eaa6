import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonthPicker } from '@/components/calendar/MonthPicker';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/sheet/Sheet';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useApp, useAppState } from '@/hooks/useApp';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { useLocalization } from '@/hooks/useLocalization';
import { getMonth, getMonthRange, parseIsoDate, type IsoDate } from '@/lib/dates/isoDate';
import { showPage } from '@/store/calendarActions';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

/** The visible month and year. A press opens the month picker. */
export function MonthTitle() {
  const app = useApp();
  const { t, formatDate } = useLocalization();
  const isNarrow = useIsNarrowWindow();
  const date = useAppState((state) => getMonthRange(getMonth(state.visibleDate)).start);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const fullTitle = formatDate(date, 'monthYear');
  const year = String(parseIsoDate(date).year);
  // Korean, Japanese and Chinese put the year first, with a suffix.
  const isYearFirst = fullTitle.startsWith(year);

  function showMonth(firstDay: IsoDate) {
    setIsPickerOpen(false);
    showPage(app, 'month', firstDay);
  }

  return (
    <>
      <Touchable
        aria-label={fullTitle}
        accessibilityHint={t('calendar.picker.chooseMonth')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <View style={[styles.title, isYearFirst && styles.reversedTitle]}>
          <Text
            variant="month"
            numberOfLines={1}
            adjustsFontSizeToFit
            isInFixedShape
            style={styles.month}
          >
            {formatDate(date, isNarrow ? 'shortMonth' : 'month')}
          </Text>
          <Text variant="task" color="secondaryText" isInFixedShape>
            {isYearFirst ? formatDate(date, 'year') : year}
          </Text>
        </View>
        <Icon name="chevron-down" size={14} color="secondaryText" />
      </Touchable>
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <SheetHeader title={t('calendar.picker.title')} />
        <SheetScrollView>
          <MonthPicker value={date} onChange={showMonth} />
        </SheetScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  reversedTitle: { flexDirection: 'row-reverse' },
  month: { flexShrink: 1, textTransform: 'capitalize' },
});
