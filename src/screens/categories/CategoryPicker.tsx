import { useRef, useState } from 'react';
import { FlatList } from 'react-native';

import { CategoryDot } from '@/components/CategoryDot';
import { RowDivider } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { OptionRow } from '@/components/OptionRow';
import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { hasReachedCategoryLimit, MAX_CATEGORY_COUNT } from '@/lib/categories/categoryRules';
import type { Category } from '@/lib/model/types';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { ROW_DOT_SIZE } from './metrics';
import { NewCategoryField } from './NewCategoryField';

export interface CategoryPickerProps {
  /** A category id, or null for no category. */
  value: string | null;
  /** Also called with the id of a category that the picker creates. */
  onChange: (categoryId: string | null) => void;
}

/** For use inside a sheet: it shrinks to the available height and leaves the keyboard open. */
export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const categories = useAppState((state) => state.data.categories);
  const listRef = useRef<FlatList<Category | null>>(null);
  const hasDraft = useAppState((state) => state.categoryNameDraft.trim() !== '');
  /** False for a kept draft until its field has had the focus. */
  const [isCreating, setIsCreating] = useState(false);

  function selectCreatedCategory(categoryId: string) {
    onChange(categoryId);
    setIsCreating(false);
  }

  /** The keyboard shrinks the list and an error extends it; either can hide the name field. */
  function scrollToNameField() {
    // By the next frame, the list has measured its footer.
    if (isCreating) requestAnimationFrame(() => listRef.current?.scrollToEnd());
  }

  function renderNewCategoryRow() {
    const label = t('categories.newCategory');
    if (hasReachedCategoryLimit(categories)) {
      const description = t('categories.limitReached', { maxCount: MAX_CATEGORY_COUNT });
      return <ListRow icon="information-circle-outline" label={label} description={description} />;
    }
    if (isCreating || hasDraft) {
      return (
        <NewCategoryField
          autoFocus={isCreating}
          onFocus={() => setIsCreating(true)}
          onCreate={selectCreatedCategory}
        />
      );
    }
    return <ListRow icon="add" label={label} onPress={() => setIsCreating(true)} />;
  }

  return (
    <FlatList
      ref={listRef}
      data={[null, ...categories]}
      keyExtractor={(category) => category?.id ?? ''}
      renderItem={({ item: category }) => (
        <OptionRow
          label={category?.name ?? t('common.none')}
          leading={<CategoryDot color={category?.colour} size={ROW_DOT_SIZE} />}
          isSelected={value === (category?.id ?? null)}
          onPress={() => onChange(category?.id ?? null)}
        />
      )}
      ItemSeparatorComponent={RowDivider}
      ListFooterComponent={
        <>
          <RowDivider />
          {renderNewCategoryRow()}
        </>
      }
      initialNumToRender={24}
      keyboardShouldPersistTaps="always"
      // On Android, a clipped text field loses the focus.
      removeClippedSubviews={false}
      alwaysBounceVertical={false}
      onLayout={scrollToNameField}
      onContentSizeChange={scrollToNameField}
      style={styles.card}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexGrow: 0, borderRadius: RADII.card, backgroundColor: colors.surface },
}));
