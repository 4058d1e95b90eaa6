import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

interface NoticeProps {
  tone: 'info' | 'error';
  icon?: IconName;
  title: string;
  message?: string;
  action?: Pick<TextButtonProps, 'label' | 'onPress'>;
}

/** A tinted card that reports a condition and, optionally, offers the next step. */
export function Notice({ tone, icon, title, message, action }: NoticeProps) {
  const styles = useStyles();
  const color = tone === 'error' ? 'onDangerFill' : 'onAccentFill';
  const defaultIcon = tone === 'error' ? 'alert-circle' : 'information-circle';
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, styles[tone]]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={styles.content}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {action && (
          <View style={styles.action}>
            <TextButton color={color} {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADII.card },
  info: { backgroundColor: colors.accentFill },
  error: { backgroundColor: colors.dangerFill },
  content: { flex: 1, gap: 2 },
  // Cancels the padding of the touch target, so that its label aligns with the text.
  action: {
    alignSelf: 'flex-start',
    marginLeft: -SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
  },
}));
