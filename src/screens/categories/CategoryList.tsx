import { StyleSheet, View } from 'react-native';

import { CategoryDot } from '@/components/CategoryDot';
import { ROW_INSET } from '@/components/GroupedList';
import { GroupedListCell } from '@/components/GroupedListCell';
import { ReorderableList } from '@/components/ReorderableList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useApp, useAppState } from '@/hooks/useApp';
import { useContentPadding } from '@/hooks/useContentPadding';
import { useLocalization } from '@/hooks/useLocalization';
import { countOpenTasksByCategory } from '@/lib/categories/openCounts';
import type { Category } from '@/lib/model/types';
import { reorderCategories } from '@/store/categoryActions';
import { SPACING } from '@/theme/metrics';

import { ROW_DOT_SIZE } from './metrics';

export function CategoryList({
  onCategoryPress,
}: {
  onCategoryPress: (category: Category) => void;
}) {
  const app = useApp();
  const data = useAppState((state) => state.data);
  const today = useAppState((state) => state.today);
  const contentPadding = useContentPadding();
  const openCounts = countOpenTasksByCategory(data, today);
  return (
    <ReorderableList
      items={data.categories}
      getName={(category) => category.name}
      onReorder={(orderedIds) => reorderCategories(app, orderedIds)}
      contentContainerStyle={contentPadding}
      renderRow={(category, handle, index) => (
        <GroupedListCell index={index} rowCount={data.categories.length}>
          <View style={styles.row}>
            <CategoryButton
              category={category}
              openCount={openCounts.get(category.id) ?? 0}
              onPress={onCategoryPress}
            />
            {handle}
          </View>
        </GroupedListCell>
      )}
    />
  );
}

interface CategoryButtonProps {
  category: Category;
  openCount: number;
  onPress: (category: Category) => void;
}

function CategoryButton({ category, openCount, onPress }: CategoryButtonProps) {
  const { t } = useLocalization();
  return (
    <Touchable onPress={() => onPress(category)} style={styles.button}>
      <CategoryDot color={category.colour} size={ROW_DOT_SIZE} />
      <Text style={styles.name}>{category.name}</Text>
      {openCount > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('categories.openCount', { count: openCount })}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: ROW_INSET,
    paddingVertical: SPACING.sm,
  },
  name: { flex: 1, minWidth: 0 },
});
