import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { DiscardChangesSheet } from '@/components/sheet/DiscardChangesSheet';
import { Sheet } from '@/components/sheet/Sheet';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { CategoryFields } from '@/lib/categories/categoryRules';
import type { Category } from '@/lib/model/types';
import { deleteCategory } from '@/store/categoryActions';

import { CategoryForm } from './CategoryForm';

interface CategoryEditorSheetProps {
  isOpen: boolean;
  /** Undefined for a new category. */
  category: Category | undefined;
  onClose: () => void;
}

function hasUnsavedChanges(draft: CategoryFields | null, category: Category | undefined): boolean {
  if (!draft) return false;
  if (!category) return draft.name.trim() !== '';
  return draft.name.trim() !== category.name || draft.colour !== category.colour;
}

/** A confirmation replaces the form, which resumes from `draft` if the user cancels. */
export function CategoryEditorSheet({ isOpen, category, onClose }: CategoryEditorSheetProps) {
  const app = useApp();
  const { t } = useLocalization();
  const [draft, setDraft] = useState<CategoryFields | null>(null);
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);
  const hasChanges = hasUnsavedChanges(draft, category);

  // Not reset in onClose: autocorrect can change the name once more as the field loses the focus.
  if (!isOpen && draft) setDraft(null);

  // A widget or reminder tap pops the screen that owns this sheet.
  usePreventRemove(hasChanges, () => setConfirmation('discard'));

  function requestClose() {
    if (hasChanges) setConfirmation('discard');
    else onClose();
  }

  function confirmDelete() {
    setConfirmation(null);
    onClose();
    if (category) deleteCategory(app, category);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && confirmation === null}
        opensKeyboard={!category}
        onClose={requestClose}
      >
        <CategoryForm
          category={category}
          draft={draft}
          onDraftChange={setDraft}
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
