import { TextButton } from '@/components/TextButton';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { suggestCategoryColor } from '@/lib/categories/categoryRules';
import { addCategory } from '@/store/categoryActions';

import { CategoryNameField } from './CategoryNameField';
import { useCategoryName } from './useCategoryName';

/** Creates a category from a name alone, with the suggested color. */
export function NewCategoryField({ onCreate }: { onCreate: (id: string) => void }) {
  const app = useApp();
  const { t } = useLocalization();
  const color = useAppState((state) => suggestCategoryColor(state.data.categories));
  const { name, errorMessage, changeName, validateName } = useCategoryName();

  function createCategory() {
    if (!validateName(name)) return;
    const id = addCategory(app, { name, colour: color });
    if (id !== null) onCreate(id);
  }

  return (
    <CategoryNameField
      autoFocus
      value={name}
      color={color}
      errorMessage={errorMessage}
      onChangeText={changeName}
      onSubmitEditing={createCategory}
      trailing={<TextButton label={t('common.add')} onPress={createCategory} />}
    />
  );
}
