import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface StepButton {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

interface PickerHeaderProps {
  title: string;
  /** Opens the next larger unit. */
  onTitlePress?: () => void;
  titleHint?: string;
  previous: StepButton;
  next: StepButton;
}

export function PickerHeader({
  title,
  onTitlePress,
  titleHint,
  previous,
  next,
}: PickerHeaderProps) {
  const titleText = (
    <Text variant="heading" numberOfLines={1} isInFixedShape style={styles.titleText}>
      {title}
    </Text>
  );
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" color="accent" {...previous} />
      {onTitlePress ? (
        <Touchable accessibilityHint={titleHint} onPress={onTitlePress} style={styles.title}>
          {titleText}
          <Icon name="chevron-down" size={15} color="accent" />
        </Touchable>
      ) : (
        titleText
      )}
      <IconButton icon="chevron-forward" color="accent" {...next} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  titleText: { flexShrink: 1 },
});
