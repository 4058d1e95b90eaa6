import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { Task } from '@/lib/model/types';
import { SERIES_SCOPES, type SeriesScope } from '@/lib/series/itemEdits';
import { deleteItem } from '@/store/taskActions';
import { shortenTitle } from '@/store/taskToasts';

import { ScopeList } from './ScopeList';

interface DeleteScopeSheetProps {
  /** The occurrence to delete. Null closes the sheet. */
  item: Task | null;
  onClose: () => void;
}

/** Asks for a scope, and performs the delete. */
export function DeleteScopeSheet({ item, onClose }: DeleteScopeSheetProps) {
  const app = useApp();
  const { t } = useLocalization();

  function deleteInScope(scope: SeriesScope) {
    onClose();
    if (item) deleteItem(app, item, scope);
  }

  return (
    <ConfirmSheet
      isOpen={item !== null}
      title={t('task.scope.deleteTitle')}
      message={t('task.scope.deleteMessage', { title: shortenTitle(item?.title ?? '') })}
      actions={[]}
      onClose={onClose}
    >
      <ScopeList isDestructive scopes={SERIES_SCOPES} onSelect={deleteInScope} />
    </ConfirmSheet>
  );
}
