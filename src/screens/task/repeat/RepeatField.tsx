import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { Recurrence } from '@/lib/model/types';
import { createRecurrence, normalizeRecurrence } from '@/lib/recurrence/recurrence';
import { getRuleDate } from '@/lib/series/draftPreview';

import type { TaskFieldsProps } from '../useTaskForm';
import { CustomRepeatEditor } from './CustomRepeatEditor';
import { RepeatPicker } from './RepeatPicker';
import { formatInterval, listRepeatDetails } from './repeatText';

/** Fixed, so that the frequency control stays in position when the options below it change. */
const CUSTOM_SHEET_HEIGHT = 504;

export function RepeatField({ form: { source, draft, errors, setField } }: TaskFieldsProps) {
  const localization = useLocalization();
  const { t } = localization;
  const weekStart = useAppState((state) => state.data.settings.weekStart);
  const [openSheet, setOpenSheet] = useState<'picker' | 'custom' | null>(null);
  const { recurrence } = draft;
  const closeSheet = () => setOpenSheet(null);
  const getDateForRule = (candidate: Recurrence) =>
    getRuleDate(source, { ...draft, recurrence: candidate });

  function selectRecurrence(selected: Recurrence | null) {
    closeSheet();
    setField('recurrence', selected);
  }

  function openCustomEditor() {
    setField('recurrence', recurrence ?? createRecurrence('weekly'));
    setOpenSheet('custom');
  }

  function formatValue(): string {
    if (!recurrence) return t('common.none');
    if (recurrence.intervalCount > 1) return formatInterval(localization, recurrence);
    return t(`task.repeat.rules.${recurrence.rule}`);
  }

  const details = recurrence
    ? listRepeatDetails(localization, recurrence, getDateForRule(recurrence), weekStart)
    : [];
  return (
    <>
      <ListRow
        icon="repeat"
        label={t('task.fields.repeat')}
        description={details.length > 0 ? details.join('\n') : undefined}
        value={formatValue()}
        accessory="picker"
        onPress={() => setOpenSheet('picker')}
      />
      <Sheet isOpen={openSheet === 'picker'} onClose={closeSheet}>
        <RepeatPicker
          value={recurrence}
          getDateForRule={getDateForRule}
          onSelect={selectRecurrence}
          onSelectCustom={openCustomEditor}
        />
      </Sheet>
      <Sheet isOpen={openSheet === 'custom'} height={CUSTOM_SHEET_HEIGHT} onClose={closeSheet}>
        {recurrence && (
          <CustomRepeatEditor
            value={recurrence}
            date={draft.date}
            getDateForRule={getDateForRule}
            endsBeforeStart={errors.recurrence !== undefined}
            onChange={(edited) => setField('recurrence', normalizeRecurrence(edited, draft.date))}
            onDone={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
