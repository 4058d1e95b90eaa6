import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getCategoryColors } from '@/theme/categoryColors';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Text } from './Text';

interface ChipProps {
  label: string;
  /** The category's stored color; undefined for no category. */
  color: string | undefined;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, color, style }: ChipProps) {
  const { chipBackground, chipText } = getCategoryColors(color, useTheme().scheme);
  return (
    <View style={[styles.chip, { backgroundColor: chipBackground }, style]}>
      <Text variant="chip" numberOfLines={1} isInFixedShape style={{ color: chipText }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: 21,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.chip,
  },
});
