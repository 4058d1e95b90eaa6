import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { omit } from 'es-toolkit';
import type { ComponentType, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { MAX_TEXT_SCALE, type TextVariant } from '@/theme/typography';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export interface TextFieldProps extends InputProps {
  'aria-label': string;
  variant?: TextVariant;
  color?: ColorName;
}

/** An undecorated, themed text input. Inside a sheet, it also lifts the sheet above the keyboard. */
export function TextField({ variant = 'body', color = 'text', style, ...props }: TextFieldProps) {
  const { colors, scheme, typography, textColors } = useTheme();
  const isInSheet = useBottomSheetInternal(true) !== null;
  const Input = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  // In a text input, iOS aligns the glyphs with the bottom of a fixed line height.
  const variantStyle = omit(typography[variant], ['lineHeight']);
  return (
    <Input
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      style={[styles.input, variantStyle, textColors[color], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Android adds its own padding by default.
  input: { padding: 0, minWidth: 0 },
});
