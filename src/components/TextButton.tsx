import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function TextButton({ label, color = 'accent', ...props }: TextButtonProps) {
  return (
    <Touchable style={styles.button} {...props}>
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
