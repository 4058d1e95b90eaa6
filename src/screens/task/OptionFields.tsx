import { useState } from 'react';

import { CategoryDot } from '@/components/CategoryDot';
import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { useCategoriesById } from '@/hooks/useCategoriesById';
import { useLocalization } from '@/hooks/useLocalization';

import { CategoryPickerSheet } from '../categories/CategoryPickerSheet';
import { ReminderField } from './reminder/ReminderField';
import { useReminderStatus } from './reminder/useReminderStatus';
import { RepeatField } from './repeat/RepeatField';
import type { TaskFieldsProps } from './useTaskForm';

export function OptionFields({ form }: TaskFieldsProps) {
  const { t } = useLocalization();
  const { summary, warning } = useReminderStatus(form.source, form.draft);
  return (
    <GroupedList
      footer={summary}
      errorMessage={form.errors.recurrence ? t('task.errors.endsBeforeStart') : warning}
    >
      <CategoryField form={form} />
      <RepeatField form={form} />
      <ReminderField form={form} />
    </GroupedList>
  );
}

function CategoryField({ form: { draft, setField } }: TaskFieldsProps) {
  const { t } = useLocalization();
  const category = useCategoriesById().get(draft.categoryId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="pricetag-outline"
        label={t('task.fields.category')}
        value={category?.name ?? t('common.none')}
        valuePrefix={category && <CategoryDot color={category.colour} />}
        accessory="picker"
        onPress={() => setIsOpen(true)}
      />
      <CategoryPickerSheet
        isOpen={isOpen}
        value={draft.categoryId}
        onChange={(categoryId) => setField('categoryId', categoryId)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
