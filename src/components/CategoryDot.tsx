import { View } from 'react-native';

import { getCategoryColors } from '@/theme/categoryColors';
import { useTheme } from '@/theme/theme';

interface CategoryDotProps {
  /** The category's stored color; undefined for no category. */
  color: string | undefined;
  size?: number;
}

export function CategoryDot({ color, size = 9 }: CategoryDotProps) {
  const backgroundColor = getCategoryColors(color, useTheme().scheme).marker;
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
