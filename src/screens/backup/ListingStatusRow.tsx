import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { BackupTarget } from '@/lib/settings/settings';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { describeFailure } from './backupText';
import type { Listing } from './useCloudBackups';

interface ListingStatusRowProps {
  target: BackupTarget;
  listing: Listing;
  /** Signs in if necessary, and lists again. */
  onRetry: () => void;
}

/** Explains why the list has no rows. */
export function ListingStatusRow({ target, listing, onRetry }: ListingStatusRowProps) {
  const { device } = useApp().services;
  const { t } = useLocalization();
  const { colors } = useTheme();

  switch (listing.status) {
    case 'loading':
      return (
        <StatusMessage message={t('backup.list.loading')}>
          <ActivityIndicator aria-hidden color={colors.accent} />
        </StatusMessage>
      );
    case 'loaded':
      return (
        <StatusMessage
          message={t('backup.list.empty', { service: t(`backup.targets.${target}`) })}
        />
      );
    case 'signedOut':
      return (
        <StatusMessage
          title={t('backup.list.signedOut')}
          message={t(`backup.list.signedOutDetail.${target}`)}
        >
          {target === 'icloud' ? (
            <Pill
              tone="accent"
              label={t('common.openSettings')}
              onPress={() => void device.openSystemSettings()}
            />
          ) : (
            <Pill tone="accent" label={t('backup.list.signIn')} onPress={onRetry} />
          )}
        </StatusMessage>
      );
    case 'failed':
      return (
        <StatusMessage {...describeFailure(t, listing.failure, target)}>
          <Pill tone="accent" label={t('common.retry')} onPress={onRetry} />
        </StatusMessage>
      );
  }
}

interface StatusMessageProps {
  title?: string;
  message: string;
  children?: ReactNode;
}

function StatusMessage({ title, message, children }: StatusMessageProps) {
  return (
    <View aria-live="polite" style={styles.container}>
      {title !== undefined && (
        <Text variant="bodyStrong" style={styles.text}>
          {title}
        </Text>
      )}
      <Text variant="detail" color="secondaryText" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg },
  text: { textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: SPACING.xs },
});
