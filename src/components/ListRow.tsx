import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import type { TextVariant } from '@/theme/typography';

import { ROW_INSET } from './GroupedList';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ACCESSORY_ICONS = {
  /** The row pushes a screen. */
  push: 'chevron-forward',
  /** The row opens a sheet. */
  picker: 'chevron-expand',
} satisfies Record<string, IconName>;

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  /** A second line under `label`. */
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  leading?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  valueVariant?: TextVariant;
  /** Drawn before `value`. */
  valuePrefix?: ReactNode;
  /** A control or mark at the end of the row. */
  trailing?: ReactNode;
  accessory?: keyof typeof ACCESSORY_ICONS;
}

/** A row of a `GroupedList`. With `onPress`, the whole row is one button. */
export function ListRow({
  label,
  description,
  icon,
  isDestructive = false,
  leading,
  value,
  valueColor = 'secondaryText',
  valueVariant,
  valuePrefix,
  trailing,
  accessory,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
          {description !== undefined && (
            <Text variant="caption" color="secondaryText">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <View style={styles.valueGroup}>
            {valuePrefix}
            <Text variant={valueVariant} color={valueColor} numberOfLines={2} style={styles.value}>
              {value}
            </Text>
          </View>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {accessory && (
        <Icon
          name={ACCESSORY_ICONS[accessory]}
          size={16}
          color="secondaryText"
          style={styles.accessory}
        />
      )}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: ROW_INSET,
    paddingRight: SPACING.md,
  },
  // A value that does not fit beside its label moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  labels: { maxWidth: '100%', gap: 2 },
  valueGroup: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  value: { flexShrink: 1 },
  trailing: { maxWidth: '65%' },
  accessory: { marginLeft: -6 },
});
