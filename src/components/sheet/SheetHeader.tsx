import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';

import { Text } from '../Text';
import { TextButton, type TextButtonProps } from '../TextButton';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  action?: TextButtonProps;
}

export function SheetHeader({ title, subtitle, action }: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    marginBottom: SPACING.sm,
  },
  titles: { flex: 1, gap: 1, paddingRight: SPACING.sm },
});
