import { useState } from 'react';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { OptionRow } from '@/components/OptionRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { CALENDAR_SYSTEMS, REPEAT_RULES, type Recurrence } from '@/lib/model/types';

import { EndDatePicker } from './EndDatePicker';
import { IntervalStepper } from './IntervalStepper';
import { formatDayOfYear, formatInterval, formatRuleDay } from './repeatText';
import { WeekdayToggles } from './WeekdayToggles';

interface CustomRepeatEditorProps {
  value: Recurrence;
  /** The date of the task. */
  date: IsoDate;
  getDateForRule: (recurrence: Recurrence) => IsoDate;
  endsBeforeStart: boolean;
  onChange: (recurrence: Recurrence) => void;
  onDone: () => void;
}

export function CustomRepeatEditor({
  value,
  date,
  getDateForRule,
  endsBeforeStart,
  onChange,
  onDone,
}: CustomRepeatEditorProps) {
  const localization = useLocalization();
  const { t, formatDate } = localization;
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);

  if (isChoosingEnd) {
    return (
      <EndDatePicker
        value={value.until ?? date}
        onChange={(until) => onChange({ ...value, until })}
        onClose={() => setIsChoosingEnd(false)}
      />
    );
  }

  const ruleDay = formatRuleDay(localization, value.rule, getDateForRule(value));
  const calendarOptions = CALENDAR_SYSTEMS.map((calendarSystem) => ({ ...value, calendarSystem }));
  return (
    <>
      <SheetHeader
        title={t('task.repeat.customTitle')}
        action={{ label: t('common.done'), onPress: onDone }}
      />
      <SheetScrollView>
        <SegmentedControl
          label={t('task.repeat.frequency')}
          options={REPEAT_RULES.map((rule) => ({
            value: rule,
            label: t(`task.repeat.shortRules.${rule}`),
          }))}
          value={value.rule}
          onChange={(rule) => onChange({ ...value, rule })}
        />
        <GroupedList footer={value.rule === 'monthly' ? ruleDay : undefined}>
          <ListRow
            label={formatInterval(localization, value)}
            trailing={
              <IntervalStepper
                value={value.intervalCount}
                onChange={(intervalCount) => onChange({ ...value, intervalCount })}
              />
            }
          />
          {value.rule === 'weekly' && (
            <WeekdayToggles
              date={date}
              value={value.weekdays}
              onChange={(weekdays) => onChange({ ...value, weekdays })}
            />
          )}
        </GroupedList>
        {value.rule === 'yearly' && (
          <GroupedList>
            {calendarOptions.map((option) => (
              <OptionRow
                key={option.calendarSystem}
                label={t(`task.repeat.calendars.${option.calendarSystem}`)}
                description={formatDayOfYear(
                  localization,
                  option.calendarSystem,
                  getDateForRule(option),
                )}
                isSelected={option.calendarSystem === value.calendarSystem}
                onPress={() => onChange(option)}
              />
            ))}
          </GroupedList>
        )}
        <GroupedList errorMessage={endsBeforeStart ? t('task.errors.endsBeforeStart') : undefined}>
          <ListRow
            label={t('task.repeat.endDate')}
            value={value.until ? formatDate(value.until, 'weekdayMonthDayYear') : t('common.none')}
            accessory="push"
            onPress={() => setIsChoosingEnd(true)}
          />
        </GroupedList>
      </SheetScrollView>
    </>
  );
}
