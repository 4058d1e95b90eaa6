import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Category } from '@/lib/model/types';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Checkbox } from './Checkbox';
import { Chip } from './Chip';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface TaskCardProps {
  title: string;
  /** Drawn in place of `title`, which remains the label of the checkbox. */
  titleContent?: ReactNode;
  isDone: boolean;
  category: Pick<Category, 'name' | 'colour'> | undefined;
  onToggle: () => void;
  /** The line under the title. */
  details?: ReactNode;
  isCompact?: boolean;
  /** Makes everything beside the checkbox one button. */
  bodyProps?: TouchableProps;
}

export function TaskCard({
  title,
  titleContent,
  isDone,
  category,
  onToggle,
  details,
  isCompact = false,
  bodyProps,
}: TaskCardProps) {
  const styles = useStyles();
  const content = (
    <>
      <View style={styles.textColumn}>
        <Text
          variant="task"
          color={isDone ? 'secondaryText' : 'text'}
          numberOfLines={isCompact ? 1 : 3}
          style={isDone && styles.doneTitle}
        >
          {titleContent ?? title}
        </Text>
        {details}
      </View>
      {category && <Chip label={category.name} color={category.colour} style={styles.chip} />}
    </>
  );
  return (
    <View style={[styles.card, isCompact && styles.compactCard]}>
      <Checkbox label={title} isChecked={isDone} color={category?.colour} onToggle={onToggle} />
      {bodyProps ? (
        <Touchable style={styles.body} {...bodyProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    minHeight: 50,
    flexDirection: 'row',
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  compactCard: { minHeight: MIN_TOUCH_SIZE },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: 6,
  },
  textColumn: { flex: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  chip: { maxWidth: '34%' },
}));
