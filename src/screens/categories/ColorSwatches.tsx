import { useWindowDimensions, View } from 'react-native';

import { CategoryDot } from '@/components/CategoryDot';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { CATEGORY_PALETTE } from '@/lib/categories/palette';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

const CARD_PADDING = 3;
const MIN_WINDOW_WIDTH_FOR_EIGHT_COLUMNS = 8 * MIN_TOUCH_SIZE + 2 * (SPACING.lg + CARD_PADDING);

const COLOR_NAME_KEYS = {
  '#1976D2': 'blue',
  '#0288D1': 'skyBlue',
  '#00ACC1': 'cyan',
  '#00897B': 'teal',
  '#43A047': 'green',
  '#827717': 'olive',
  '#F9A825': 'yellow',
  '#F57C00': 'orange',
  '#D32F2F': 'red',
  '#C2185B': 'raspberry',
  '#E91E63': 'pink',
  '#8E24AA': 'purple',
  '#5E35B1': 'violet',
  '#3949AB': 'indigo',
  '#546E7A': 'slate',
  '#6D4C41': 'brown',
} as const;

interface ColorSwatchesProps {
  /** `#RRGGBB` in either case. A restored color may be outside the palette. */
  value: string;
  onChange: (color: string) => void;
}

export function ColorSwatches({ value, onChange }: ColorSwatchesProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const columnCount = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_EIGHT_COLUMNS ? 8 : 6;
  // Rounded down, so that a rounding error in the layout cannot wrap the last column.
  const widthPercent = 100 / columnCount - 0.001;
  return (
    <View role="radiogroup" aria-label={t('categories.color')} style={styles.card}>
      {CATEGORY_PALETTE.map((color) => {
        const isSelected = color === value.toUpperCase();
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`categories.colors.${COLOR_NAME_KEYS[color]}`)}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={[styles.swatch, { width: `${widthPercent}%` }]}
          >
            <CategoryDot color={color} size={34} />
            {isSelected && (
              <Icon name="checkmark" size={22} color="onAccent" style={styles.checkmark} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  swatch: { height: 46, alignItems: 'center', justifyContent: 'center' },
  checkmark: { position: 'absolute' },
}));
