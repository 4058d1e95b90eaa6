import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ProgressBar';
import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

/** A download reports no progress, so a spinner shows until validation starts. */
export function ReadingProgress({ fraction }: { fraction: number }) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {fraction === 0 ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <ProgressBar label={t('backup.restore.reading')} fraction={fraction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { height: SPACING.xxl, justifyContent: 'center' } });
