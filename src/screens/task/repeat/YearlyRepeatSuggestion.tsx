import { Notice } from '@/components/Notice';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { createRecurrence } from '@/lib/recurrence/recurrence';
import { isLikelyAnniversary } from '@/lib/series/draftPreview';

import type { TaskFieldsProps } from '../useTaskForm';

export function YearlyRepeatSuggestion({ form: { source, draft, setField } }: TaskFieldsProps) {
  const { t } = useLocalization();
  const today = useAppState((state) => state.today);
  if (!isLikelyAnniversary(source, draft, today)) return null;
  return (
    <Notice
      tone="info"
      icon="gift"
      title={t('task.repeat.suggestionTitle')}
      message={t('task.repeat.suggestionMessage')}
      action={{
        label: t('task.repeat.suggestionAction'),
        onPress: () => setField('recurrence', createRecurrence('yearly')),
      }}
    />
  );
}
