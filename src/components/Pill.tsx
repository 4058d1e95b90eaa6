import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_COLORS = {
  neutral: 'text',
  accent: 'onAccentFill',
  muted: 'secondaryText',
} satisfies Record<string, ColorName>;

interface PillProps extends TouchableProps {
  label: string;
  tone?: keyof typeof TEXT_COLORS;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A compact button: 34 pt tall inside a full-size touch target. */
export function Pill({
  label,
  tone = 'neutral',
  icon,
  leading,
  trailing,
  style,
  ...props
}: PillProps) {
  const styles = useStyles();
  const color = TEXT_COLORS[tone];
  return (
    <Touchable style={[styles.target, style]} {...props}>
      <View style={[styles.pill, tone === 'accent' && styles.accent]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        {leading}
        <Text variant="label" color={color} numberOfLines={1} isInFixedShape style={styles.label}>
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
  pill: {
    height: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: colors.fill,
  },
  accent: { backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
}));
