import { TextButton } from '@/components/TextButton';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { suggestCategoryColor } from '@/lib/categories/categoryRules';
import { addCategory, setCategoryNameDraft } from '@/store/categoryActions';

import { CategoryNameField } from './CategoryNameField';
import { useCategoryName } from './useCategoryName';

interface NewCategoryFieldProps {
  autoFocus: boolean;
  onFocus: () => void;
  onCreate: (id: string) => void;
}

/** Creates a category from a name alone, with the suggested color. Resumes `categoryNameDraft`. */
export function NewCategoryField({ autoFocus, onFocus, onCreate }: NewCategoryFieldProps) {
  const app = useApp();
  const { t } = useLocalization();
  const color = useAppState((state) => suggestCategoryColor(state.data.categories));
  const { name, errorMessage, changeName, validateName } = useCategoryName(
    app.store.getState().categoryNameDraft,
  );

  function handleNameChange(nextName: string) {
    changeName(nextName);
    setCategoryNameDraft(app, nextName);
  }

  function createCategory() {
    if (!validateName(name)) return;
    const id = addCategory(app, { name, colour: color });
    if (id === null) return;
    setCategoryNameDraft(app, '');
    onCreate(id);
  }

  return (
    <CategoryNameField
      autoFocus={autoFocus}
      onFocus={onFocus}
      value={name}
      color={color}
      errorMessage={errorMessage}
      onChangeText={handleNameChange}
      onSubmitEditing={createCategory}
      trailing={<TextButton label={t('common.add')} onPress={createCategory} />}
    />
  );
}
