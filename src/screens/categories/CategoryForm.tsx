import { useState } from 'react';

import { Button } from '@/components/Button';
import { GroupedList } from '@/components/GroupedList';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { suggestCategoryColor, type CategoryFields } from '@/lib/categories/categoryRules';
import type { Category } from '@/lib/model/types';
import { addCategory, updateCategory } from '@/store/categoryActions';

import { CategoryNameField } from './CategoryNameField';
import { ColorSwatches } from './ColorSwatches';
import { useCategoryName } from './useCategoryName';

interface CategoryFormProps {
  /** Undefined for a new category. */
  category: Category | undefined;
  /** Read on mount only: the unsaved fields to resume from. */
  draft: CategoryFields | null;
  onDraftChange: (draft: CategoryFields) => void;
  onSaved: () => void;
  onDeletePress: () => void;
}

export function CategoryForm({
  category,
  draft,
  onDraftChange,
  onSaved,
  onDeletePress,
}: CategoryFormProps) {
  const app = useApp();
  const { t } = useLocalization();
  const initialFields = draft ?? category;
  const { name, errorMessage, changeName, validateName } = useCategoryName(
    initialFields?.name,
    category?.id,
  );
  const [color, setColor] = useState(
    () => initialFields?.colour ?? suggestCategoryColor(app.store.getState().data.categories),
  );

  function handleNameChange(nextName: string) {
    changeName(nextName);
    onDraftChange({ name: nextName, colour: color });
  }

  function handleColorChange(nextColor: string) {
    setColor(nextColor);
    onDraftChange({ name, colour: nextColor });
  }

  function saveCategory() {
    if (!validateName(name)) return;
    if (category) updateCategory(app, category.id, { name, colour: color });
    else addCategory(app, { name, colour: color });
    onSaved();
  }

  return (
    <>
      <SheetHeader
        title={category ? t('categories.editCategory') : t('categories.newCategory')}
        action={{ label: t('common.save'), onPress: saveCategory }}
      />
      <SheetScrollView>
        <GroupedList>
          <CategoryNameField
            autoFocus={!category}
            value={name}
            color={color}
            errorMessage={errorMessage}
            onChangeText={handleNameChange}
            onSubmitEditing={saveCategory}
          />
        </GroupedList>
        <ColorSwatches value={color} onChange={handleColorChange} />
        {category && (
          <GroupedList footer={t('categories.deleteMessage')}>
            <Button
              variant="destructiveRow"
              label={t('categories.deleteCategory')}
              onPress={onDeletePress}
            />
          </GroupedList>
        )}
      </SheetScrollView>
    </>
  );
}
