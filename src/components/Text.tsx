import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import {
  MAX_TEXT_SCALE,
  MAX_TEXT_SCALE_IN_FIXED_SHAPE,
  type TextVariant,
} from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Lowers the scaling limit for text whose container cannot grow. */
  isInFixedShape?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isInFixedShape = false,
  style,
  ...props
}: TextProps) {
  const { typography, textColors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={isInFixedShape ? MAX_TEXT_SCALE_IN_FIXED_SHAPE : MAX_TEXT_SCALE}
      style={[typography[variant], textColors[color], style]}
      {...props}
    />
  );
}
