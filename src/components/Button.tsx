import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', text: 'onAccent' },
  secondary: { background: 'fill', text: 'text' },
  /** Confirms a destructive action. */
  destructive: { background: 'danger', text: 'onDanger' },
  /** Starts a destructive action at the end of a form. */
  destructiveRow: { background: 'surface', text: 'danger' },
} satisfies Record<string, { background: ColorName; text: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isBusy = false,
  disabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, text } = VARIANT_COLORS[variant];
  const borderRadius = variant === 'destructiveRow' ? RADII.card : RADII.button;
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, { backgroundColor: colors[background], borderRadius }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      <Text variant="bodyStrong" color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
