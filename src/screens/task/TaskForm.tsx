import { useState } from 'react';

import { Button } from '@/components/Button';
import { FormScreen } from '@/components/screen/FormScreen';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { SeriesScope } from '@/lib/series/itemEdits';
import {
  hasDraftChanges,
  listEditScopes,
  type DraftSource,
  type TaskDraft,
} from '@/lib/series/taskDraft';
import { deleteItem } from '@/store/taskActions';
import { saveTaskDraft } from '@/store/taskDraftActions';

import { DateTimeFields } from './DateTimeFields';
import { DeleteScopeSheet } from './DeleteScopeSheet';
import { EditScopeSheet } from './EditScopeSheet';
import { OptionFields } from './OptionFields';
import { YearlyRepeatSuggestion } from './repeat/YearlyRepeatSuggestion';
import { TextFields } from './TextFields';
import { useTaskForm } from './useTaskForm';

interface TaskFormProps {
  source: DraftSource;
  isItemRemoved: boolean;
}

export function TaskForm({ source, isItemRemoved }: TaskFormProps) {
  const app = useApp();
  const { t } = useLocalization();
  const [openSheet, setOpenSheet] = useState<'editScope' | 'deleteScope' | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const closeSheet = () => setOpenSheet(null);

  function saveDraft(draft: TaskDraft, scope: SeriesScope) {
    saveTaskDraft(app, { item: source.item, draft, scope });
    setIsSaved(true);
  }

  function requestSave(draft: TaskDraft) {
    const scopes = listEditScopes(source, draft);
    if (scopes.length > 1) setOpenSheet('editScope');
    else saveDraft(draft, scopes[0]);
  }

  function requestDelete() {
    if (source.series) setOpenSheet('deleteScope');
    else deleteItem(app, source.item);
  }

  const form = useTaskForm(source, requestSave);
  return (
    <FormScreen
      title={t('task.screenTitle')}
      hasChanges={hasDraftChanges(source, form.draft)}
      isFinished={isSaved || isItemRemoved}
      onSave={form.submitDraft}
    >
      <TextFields form={form} />
      <DateTimeFields form={form} />
      <YearlyRepeatSuggestion form={form} />
      <OptionFields form={form} />
      <Button variant="destructiveRow" label={t('task.deleteTask')} onPress={requestDelete} />
      <EditScopeSheet
        isOpen={openSheet === 'editScope'}
        scopes={listEditScopes(source, form.draft)}
        onSelect={(scope) => saveDraft(form.draft, scope)}
        onClose={closeSheet}
      />
      <DeleteScopeSheet
        item={openSheet === 'deleteScope' ? source.item : null}
        onClose={closeSheet}
      />
    </FormScreen>
  );
}
