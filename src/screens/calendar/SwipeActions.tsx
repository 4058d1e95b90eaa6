import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { addDays } from '@/lib/dates/isoDate';
import type { Task } from '@/lib/model/types';
import { moveItem } from '@/store/taskActions';
import type { ColorName } from '@/theme/colors';
import { RADII, ROW_GAP, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

const BUTTON_WIDTH = 74;
/** The card's own inset already separates it from the first button, by more than `ROW_GAP`. */
export const SWIPE_PANEL_WIDTH = 3 * (BUTTON_WIDTH + ROW_GAP);

const APPEARANCES = {
  today: { icon: 'today-outline', background: 'accent', foreground: 'onAccent' },
  tomorrow: { icon: 'arrow-forward', background: 'fill', foreground: 'text' },
  delete: { icon: 'trash-outline', background: 'danger', foreground: 'onDanger' },
} satisfies Record<string, { icon: IconName; background: ColorName; foreground: ColorName }>;

interface SwipeAction {
  name: keyof typeof APPEARANCES;
  /** The name of the equivalent accessibility action. */
  description: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function useSwipeActions(item: Task, onDelete: (item: Task) => void): SwipeAction[] {
  const app = useApp();
  const { t } = useLocalization();
  const today = useAppState((state) => state.today);
  const tomorrow = addDays(today, 1);
  return [
    {
      name: 'today',
      description: t('calendar.row.moveToToday'),
      isDisabled: item.date === today,
      onPress: () => moveItem(app, item, today),
    },
    {
      name: 'tomorrow',
      description: t('calendar.row.moveToTomorrow'),
      isDisabled: item.date === tomorrow,
      onPress: () => moveItem(app, item, tomorrow),
    },
    {
      name: 'delete',
      description: t('common.delete'),
      isDisabled: false,
      onPress: () => onDelete(item),
    },
  ];
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  onAnyPress: () => void;
}

export function SwipeActions({ actions, onAnyPress }: SwipeActionsProps) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  return (
    <View style={styles.panel}>
      {actions.map(({ name, isDisabled, onPress }) => {
        const { icon, background, foreground } = APPEARANCES[name];
        return (
          <Touchable
            key={name}
            disabled={isDisabled}
            onPress={() => {
              onAnyPress();
              onPress();
            }}
            style={[styles.button, { backgroundColor: colors[background] }]}
          >
            <Icon name={icon} size={18} color={foreground} />
            <Text
              variant="smallLabel"
              color={foreground}
              numberOfLines={1}
              adjustsFontSizeToFit
              isInFixedShape
            >
              {t(`common.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: SWIPE_PANEL_WIDTH,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: ROW_GAP,
    paddingRight: SPACING.lg,
  },
  button: {
    width: BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
  },
});
