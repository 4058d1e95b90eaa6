import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { dismissToast } from '@/store/dataActions';
import { undoLastChange } from '@/store/taskActions';
import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/theme/metrics';
import { FADE_IN, FADE_OUT } from '@/theme/motion';
import { createStylesHook } from '@/theme/theme';

import { Text } from './Text';
import { TextButton } from './TextButton';

const DURATION_MS = 8000;

/** Shows and announces `state.toast`. */
export function Toast() {
  const app = useApp();
  const { t } = useLocalization();
  const styles = useStyles();
  const toast = useAppState((state) => state.toast);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility([toast.message, toast.detail].join(' ').trim());
    const timer = setTimeout(() => dismissToast(app), DURATION_MS);
    return () => clearTimeout(timer);
  }, [app, toast]);

  if (toast === null) return null;
  return (
    <Animated.View role="status" entering={FADE_IN} exiting={FADE_OUT} style={styles.toast}>
      <View style={styles.texts}>
        <Text variant="detail" color="onToast" numberOfLines={3}>
          {toast.message}
        </Text>
        {toast.detail !== undefined && (
          <Text variant="caption" color="onToast">
            {toast.detail}
          </Text>
        )}
      </View>
      {toast.undoableChange && (
        <TextButton
          color="toastAction"
          label={t('common.undo')}
          onPress={() => undoLastChange(app)}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.toast,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  texts: { flex: 1, gap: 2, paddingVertical: 10 },
}));
