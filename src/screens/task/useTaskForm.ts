import { useForm, useStore } from '@tanstack/react-form';

import { useApp } from '@/hooks/useApp';
import {
  createTaskDraft,
  validateDraft,
  type DraftErrors,
  type DraftSource,
  type TaskDraft,
} from '@/lib/series/taskDraft';

const NO_ERRORS: DraftErrors = {};

/** `onSubmit` receives valid drafts only. */
export function useTaskForm(source: DraftSource, onSubmit: (draft: TaskDraft) => void) {
  const { haptics } = useApp().services;
  const form = useForm({
    defaultValues: createTaskDraft(source),
    validators: {
      onChange({ value }) {
        const errors = validateDraft(source, value);
        return Object.keys(errors).length > 0 ? errors : undefined;
      },
    },
    onSubmit: ({ value }) => onSubmit(value),
    onSubmitInvalid: () => haptics.playFeedback('error'),
  });
  return {
    source,
    draft: useStore(form.store, (state) => state.values),
    errors: useStore(form.store, (state) => state.errorMap.onChange ?? NO_ERRORS),
    setField: form.setFieldValue,
    submitDraft: () => void form.handleSubmit(),
  };
}

export interface TaskFieldsProps {
  form: ReturnType<typeof useTaskForm>;
}
