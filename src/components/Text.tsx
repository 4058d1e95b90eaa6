import { omit } from 'es-toolkit';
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
  // With a fixed line height, a rounding error makes iOS shrink the text to its minimum size.
  const variantStyle = props.adjustsFontSizeToFit
    ? omit(typography[variant], ['lineHeight'])
    : typography[variant];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isInFixedShape ? MAX_TEXT_SCALE_IN_FIXED_SHAPE : MAX_TEXT_SCALE}
      style={[variantStyle, textColors[color], style]}
      {...props}
    />
  );
}
