import { useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { hasReachedCategoryLimit, MAX_CATEGORY_COUNT } from '@/lib/categories/categoryRules';
import type { Category } from '@/lib/model/types';

import { CategoryEditorSheet } from './CategoryEditorSheet';
import { CategoryList } from './CategoryList';

export function CategoriesScreen() {
  const { t } = useLocalization();
  const categories = useAppState((state) => state.data.categories);
  const [editor, setEditor] = useState<{ category: Category | undefined } | null>(null);
  const [isLimitSheetOpen, setIsLimitSheetOpen] = useState(false);

  function startNewCategory() {
    if (hasReachedCategoryLimit(categories)) setIsLimitSheetOpen(true);
    else setEditor({ category: undefined });
  }

  return (
    <Screen
      title={t('categories.title')}
      trailingAction={
        <IconButton
          icon="add"
          size={28}
          label={t('categories.newCategory')}
          onPress={startNewCategory}
        />
      }
    >
      {categories.length > 0 ? (
        <CategoryList onCategoryPress={(category) => setEditor({ category })} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="pricetags-outline"
            title={t('categories.emptyTitle')}
            message={t('categories.emptyMessage')}
          >
            <Button label={t('categories.emptyAction')} onPress={startNewCategory} />
          </EmptyState>
        </ScreenScrollView>
      )}
      <CategoryEditorSheet
        isOpen={editor !== null}
        category={editor?.category}
        onClose={() => setEditor(null)}
      />
      <ConfirmSheet
        isOpen={isLimitSheetOpen}
        title={t('categories.limitTitle')}
        message={t('categories.limitReached', { maxCount: MAX_CATEGORY_COUNT })}
        actions={[]}
        cancelLabel={t('common.close')}
        onClose={() => setIsLimitSheetOpen(false)}
      />
    </Screen>
  );
}
