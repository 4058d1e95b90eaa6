import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { ErrorText } from './ErrorText';
import { Text } from './Text';

/** The horizontal padding of a row in a grouped list. */
export const ROW_INSET = 14;

interface GroupedListProps {
  title?: string;
  footer?: string;
  /** Replaces `footer`. */
  errorMessage?: string;
  children: ReactNode;
}

/** A card with a divider between its direct children. */
export function GroupedList({ title, footer, errorMessage, children }: GroupedListProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter((row) => isValidElement(row));
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="section" color="secondaryText" style={styles.caption}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowDivider />}
            {row}
          </Fragment>
        ))}
      </View>
      {errorMessage !== undefined && <ErrorText message={errorMessage} style={styles.caption} />}
      {errorMessage === undefined && footer !== undefined && (
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

export function RowDivider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  group: { gap: SPACING.sm },
  card: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surface },
  divider: { height: 1, marginLeft: ROW_INSET, backgroundColor: colors.border },
  caption: { paddingHorizontal: ROW_INSET },
}));
