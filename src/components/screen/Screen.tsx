import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/hooks/useLocalization';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface ScreenProps {
  title?: string;
  /** Replaces the back button. */
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed screen. Its content adds the bottom inset: see `useContentPadding`. */
export function Screen({ title, leadingAction, trailingAction, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>
        <View style={styles.header}>
          <View style={styles.leadingSlot}>{leadingAction ?? <BackButton />}</View>
          {title !== undefined && (
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              isInFixedShape
              style={styles.title}
            >
              {title}
            </Text>
          )}
          <View style={styles.trailingSlot}>{trailingAction}</View>
        </View>
        {children}
      </View>
    </View>
  );
}

function BackButton() {
  const { t } = useLocalization();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      size={26}
      label={t('common.back')}
      onPress={() => navigation.goBack()}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 10,
    gap: SPACING.xs,
  },
  leadingSlot: { flex: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-start' },
  trailingSlot: { flex: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
}));
