import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { MAX_INTERVAL_COUNT } from '@/lib/recurrence/recurrence';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface IntervalStepperProps {
  value: number;
  onChange: (intervalCount: number) => void;
}

export function IntervalStepper({ value, onChange }: IntervalStepperProps) {
  const { t, formatNumber } = useLocalization();
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <View style={styles.track} />
      <IconButton
        icon="remove"
        size={20}
        label={t('task.repeat.decreaseInterval')}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <Text
        accessibilityLiveRegion="polite"
        variant="bodyStrong"
        isInFixedShape
        style={styles.count}
      >
        {formatNumber(value)}
      </Text>
      <IconButton
        icon="add"
        size={20}
        label={t('task.repeat.increaseInterval')}
        disabled={value >= MAX_INTERVAL_COUNT}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // As tall as a pill, inside the full-size touch targets.
  track: {
    position: 'absolute',
    top: 5,
    bottom: 5,
    left: 0,
    right: 0,
    borderRadius: RADII.round,
    backgroundColor: colors.fill,
  },
  count: { minWidth: 22, textAlign: 'center' },
}));
