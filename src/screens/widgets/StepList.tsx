import { View } from 'react-native';

import { GroupedList } from '@/components/GroupedList';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

const STEP_NUMBERS = [1, 2, 3] as const;

interface StepListProps {
  procedure: 'iosHomeScreen' | 'iosLockScreen' | 'androidHomeScreen';
  footer?: string;
}

export function StepList({ procedure, footer }: StepListProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  return (
    <GroupedList title={t(`widgets.guide.${procedure}.title`)} footer={footer}>
      {STEP_NUMBERS.map((stepNumber) => (
        <ListRow
          key={stepNumber}
          label={t(`widgets.guide.${procedure}.step${stepNumber}`)}
          leading={
            <View style={styles.disc}>
              <Text variant="label" color="onAccentFill" isInFixedShape>
                {stepNumber}
              </Text>
            </View>
          }
        />
      ))}
    </GroupedList>
  );
}

const useStyles = createStylesHook((colors) => ({
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accentFill,
  },
}));
