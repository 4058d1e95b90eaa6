import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { RowDivider } from './GroupedList';

interface GroupedListCellProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Draws one row's part of a `GroupedList` card, for a list that is virtualized or reorderable. */
export function GroupedListCell({ index, rowCount, children }: GroupedListCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, index === 0 && styles.first, index === rowCount - 1 && styles.last]}>
      {index > 0 && (
        <View style={styles.divider}>
          <RowDivider />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  // Absolute, so that the height of a cell does not depend on its index.
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
}));
