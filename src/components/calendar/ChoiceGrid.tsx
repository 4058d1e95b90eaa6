import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';

const GRID_HEIGHT = 240;

export interface Choice {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isSelected: boolean;
  containsToday: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function getLabelColor({ isSelected, containsToday }: Choice): ColorName {
  if (isSelected) return 'onAccent';
  return containsToday ? 'accent' : 'text';
}

/** A fixed-height grid of months or years. */
export function ChoiceGrid({ choices, columnCount }: { choices: Choice[]; columnCount: number }) {
  const styles = useStyles();
  const height = GRID_HEIGHT / Math.ceil(choices.length / columnCount);
  return (
    <View style={styles.grid}>
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          aria-label={choice.accessibilityLabel}
          aria-selected={choice.isSelected}
          disabled={choice.disabled}
          onPress={choice.onPress}
          style={[styles.target, { height, width: `${Math.floor(100 / columnCount)}%` }]}
        >
          <View style={[styles.cell, choice.isSelected && styles.selectedCell]}>
            <Text
              variant="bodyStrong"
              color={getLabelColor(choice)}
              numberOfLines={1}
              isInFixedShape
            >
              {choice.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  target: { padding: 3 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  selectedCell: { backgroundColor: colors.accent },
}));
