import { type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { saveData } from '@/store/persistenceActions';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** While a save is failing, shows a banner that moves `children` down and covers no control. */
export function SaveFailedBanner({ children }: { children: ReactNode }) {
  const app = useApp();
  const { t } = useLocalization();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useAppState((state) => state.hasSaveFailed);
  const title = t('common.saveFailed.title');

  useAnnouncement(hasSaveFailed ? title : null);

  return (
    <>
      {hasSaveFailed && (
        <View role="alert" style={[styles.banner, { paddingTop: insets.top + SPACING.sm }]}>
          <Icon name="alert-circle" color="onDangerFill" />
          <View style={styles.texts}>
            <Text variant="label" color="onDangerFill">
              {title}
            </Text>
            <Text variant="caption">{t('common.saveFailed.message')}</Text>
          </View>
          <View style={styles.action}>
            <TextButton
              color="onDangerFill"
              label={t('common.retry')}
              onPress={() => void saveData(app)}
            />
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={hasSaveFailed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: 10,
    backgroundColor: colors.dangerFill,
  },
  texts: { flex: 1, gap: 1 },
  action: { maxWidth: '36%' },
}));
