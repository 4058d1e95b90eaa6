import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  /** Omit it where vertical space is short. */
  icon?: IconName;
  title: string;
  message?: string;
  /** An error uses the danger color and the system font. */
  isError?: boolean;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isError = false, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, icon && styles.containerWithIcon]}>
      {icon && (
        <View style={[styles.disc, isError && styles.errorDisc]}>
          <Icon name={icon} size={34} color={isError ? 'onDangerFill' : 'onAccentFill'} />
        </View>
      )}
      <Text
        variant={isError ? 'title' : 'task'}
        color={message ? 'text' : 'secondaryText'}
        style={styles.text}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="detail" color="secondaryText" style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  containerWithIcon: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  disc: {
    width: 76,
    height: 76,
    marginBottom: SPACING.xs,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentFill,
  },
  errorDisc: { backgroundColor: colors.dangerFill },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
}));
