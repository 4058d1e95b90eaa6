import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useLocalization } from '@/hooks/useLocalization';
import type { SeriesScope } from '@/lib/series/itemEdits';

import { ScopeList } from './ScopeList';

interface EditScopeSheetProps {
  isOpen: boolean;
  scopes: readonly SeriesScope[];
  onSelect: (scope: SeriesScope) => void;
  onClose: () => void;
}

export function EditScopeSheet({ isOpen, scopes, onSelect, onClose }: EditScopeSheetProps) {
  const { t } = useLocalization();

  function selectScope(scope: SeriesScope) {
    onClose();
    onSelect(scope);
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('task.scope.editTitle')}
      message={t('task.scope.editMessage')}
      actions={[]}
      onClose={onClose}
    >
      <ScopeList scopes={scopes} onSelect={selectScope} />
    </ConfirmSheet>
  );
}
