import { useState } from 'react';

import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { validateCategoryName } from '@/lib/categories/categoryRules';
import { MAX_CATEGORY_NAME_LENGTH } from '@/lib/model/textLimits';

/** Holds a typed name and its error. `editedId` is undefined for a new category. */
export function useCategoryName(initialName = '', editedId?: string) {
  const { t } = useLocalization();
  const categories = useAppState((state) => state.data.categories);
  const [name, setName] = useState(initialName);
  // State, not derived: while its sheet closes, a saved name would be a duplicate of itself.
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function validateName(candidate: string): boolean {
    const error = validateCategoryName(categories, candidate, editedId);
    setErrorMessage(
      error && t(`categories.nameErrors.${error}`, { maxLength: MAX_CATEGORY_NAME_LENGTH }),
    );
    return error === null;
  }

  function changeName(nextName: string) {
    setName(nextName);
    // An empty name is reported on submit only.
    if (nextName.trim() === '') setErrorMessage(null);
    else validateName(nextName);
  }

  return { name, errorMessage, changeName, validateName };
}
