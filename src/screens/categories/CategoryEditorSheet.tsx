import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { DiscardChangesSheet } from '@/components/sheet/DiscardChangesSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { Category } from '@/lib/model/types';
import { deleteCategory } from '@/store/categoryActions';

import { CategoryForm } from './CategoryForm';

interface CategoryEditorSheetProps {
  isOpen: boolean;
  /** Undefined for a new category. */
  category: Category | undefined;
  onClose: () => void;
}

export function CategoryEditorSheet({ isOpen, category, onClose }: CategoryEditorSheetProps) {
  const app = useApp();
  const { t } = useLocalization();
  const [isDirty, setIsDirty] = useState(false);
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);

  // A widget or reminder tap pops the screen that owns this sheet.
  usePreventRemove(isOpen && isDirty, () => setConfirmation('discard'));

  function requestClose() {
    if (isDirty) setConfirmation('discard');
    else onClose();
  }

  function confirmDelete() {
    setConfirmation(null);
    onClose();
    if (category) deleteCategory(app, category);
  }

  return (
    <>
      <Sheet isOpen={isOpen} opensKeyboard={!category} onClose={requestClose}>
        <CategoryForm
          category={category}
          onDirtyChange={setIsDirty}
          onSaved={onClose}
          onDeletePress={() => setConfirmation('delete')}
        />
      </Sheet>
      <DiscardChangesSheet
        isOpen={confirmation === 'discard'}
        onDiscard={onClose}
        onClose={() => setConfirmation(null)}
      />
      <ConfirmSheet
        isOpen={confirmation === 'delete'}
        title={t('categories.deleteTitle', { name: category?.name ?? '' })}
        message={t('categories.deleteMessage')}
        actions={[{ variant: 'destructive', label: t('common.delete'), onPress: confirmDelete }]}
        onClose={() => setConfirmation(null)}
      />
    </>
  );
}
