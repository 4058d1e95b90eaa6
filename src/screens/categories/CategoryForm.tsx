import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { GroupedList } from '@/components/GroupedList';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { suggestCategoryColor } from '@/lib/categories/categoryRules';
import type { Category } from '@/lib/model/types';
import { addCategory, updateCategory } from '@/store/categoryActions';

import { CategoryNameField } from './CategoryNameField';
import { ColorSwatches } from './ColorSwatches';
import { useCategoryName } from './useCategoryName';

interface CategoryFormProps {
  /** Undefined for a new category. */
  category: Category | undefined;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
  onDeletePress: () => void;
}

export function CategoryForm({
  category,
  onDirtyChange,
  onSaved,
  onDeletePress,
}: CategoryFormProps) {
  const app = useApp();
  const { t } = useLocalization();
  const { name, errorMessage, changeName, validateName } = useCategoryName(category);
  const [color, setColor] = useState(
    () => category?.colour ?? suggestCategoryColor(app.store.getState().data.categories),
  );

  const isDirty = category
    ? name.trim() !== category.name || color !== category.colour
    : name.trim() !== '';
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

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
            onChangeText={changeName}
            onSubmitEditing={saveCategory}
          />
        </GroupedList>
        <ColorSwatches value={color} onChange={setColor} />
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
