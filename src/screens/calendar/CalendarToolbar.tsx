import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Capsule } from '@/components/Capsule';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { selectDate } from '@/store/calendarActions';
import { openQuickEntry } from '@/store/editorActions';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { ADD_BUTTON_SIZE, useCalendarLayout } from './calendarLayout';

/** Floats above the bottom of the Calendar screen. */
export function CalendarToolbar() {
  const app = useApp();
  const { t } = useLocalization();
  const navigation = useNavigation();
  const styles = useStyles();
  const { toolbarBottom } = useCalendarLayout();
  const today = useAppState((state) => state.today);
  return (
    <View style={[styles.toolbar, { bottom: toolbarBottom }]}>
      <Capsule>
        <Touchable onPress={() => selectDate(app, today)} style={styles.capsuleButton}>
          <Text variant="bodyStrong" isInFixedShape>
            {t('common.today')}
          </Text>
        </Touchable>
        <View style={styles.divider} />
        <Touchable onPress={() => navigation.navigate('DDayList')} style={styles.capsuleButton}>
          <Text variant="bodyStrong" isInFixedShape>
            {t('calendar.dday')}
          </Text>
        </Touchable>
      </Capsule>
      <Touchable
        aria-label={t('calendar.addTasks')}
        onPress={() => openQuickEntry(app)}
        style={styles.addButton}
      >
        <Icon name="add" size={32} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toolbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  capsuleButton: { height: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 17 },
  divider: { width: 1, height: 20, backgroundColor: colors.elevatedRim },
  addButton: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
    boxShadow: '0 4px 14px rgba(16, 21, 28, 0.22)',
  },
}));
