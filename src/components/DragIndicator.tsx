import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

export const DRAG_INDICATOR_HEIGHT = 20;

/** The bar that marks a vertically draggable edge. */
export function DragIndicator() {
  const styles = useStyles();
  return (
    <View testID="drag-indicator" style={styles.container}>
      <View style={styles.bar} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { height: DRAG_INDICATOR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  bar: { width: 36, height: 4, borderRadius: RADII.round, backgroundColor: colors.handle },
}));
