import { GroupedList } from '@/components/GroupedList';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { OptionRow } from '@/components/OptionRow';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';
import { REPEAT_RULES, type Recurrence } from '@/lib/model/types';
import { createRecurrence, isBasicRecurrence } from '@/lib/recurrence/recurrence';

import { formatRuleDay } from './repeatText';

interface RepeatPickerProps {
  value: Recurrence | null;
  getDateForRule: (recurrence: Recurrence) => IsoDate;
  onSelect: (recurrence: Recurrence | null) => void;
  onSelectCustom: () => void;
}

export function RepeatPicker({
  value,
  getDateForRule,
  onSelect,
  onSelectCustom,
}: RepeatPickerProps) {
  const localization = useLocalization();
  const { t } = localization;
  const isCustom = value !== null && !isBasicRecurrence(value);
  return (
    <>
      <SheetHeader title={t('task.fields.repeat')} />
      <SheetScrollView>
        <GroupedList>
          <OptionRow label={t('common.none')} isSelected={!value} onPress={() => onSelect(null)} />
          {REPEAT_RULES.map((rule) => (
            <OptionRow
              key={rule}
              label={t(`task.repeat.rules.${rule}`)}
              description={formatRuleDay(
                localization,
                rule,
                getDateForRule(createRecurrence(rule)),
              )}
              isSelected={!isCustom && value?.rule === rule}
              onPress={() => onSelect(createRecurrence(rule))}
            />
          ))}
        </GroupedList>
        <GroupedList>
          <ListRow
            label={t('task.repeat.custom')}
            description={t('task.repeat.customHint')}
            aria-selected={isCustom}
            trailing={isCustom && <Icon name="checkmark" size={22} color="accent" />}
            accessory="push"
            onPress={onSelectCustom}
          />
        </GroupedList>
      </SheetScrollView>
    </>
  );
}
