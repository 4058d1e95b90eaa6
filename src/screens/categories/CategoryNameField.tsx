import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryDot } from '@/components/CategoryDot';
import { ErrorText } from '@/components/ErrorText';
import { ROW_INSET } from '@/components/GroupedList';
import { TextField } from '@/components/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { ROW_DOT_SIZE } from './metrics';

interface CategoryNameFieldProps {
  value: string;
  color: string;
  errorMessage: string | null;
  autoFocus: boolean;
  onFocus?: () => void;
  onChangeText: (name: string) => void;
  onSubmitEditing: () => void;
  trailing?: ReactNode;
}

export function CategoryNameField({
  color,
  errorMessage,
  trailing,
  ...inputProps
}: CategoryNameFieldProps) {
  const { t } = useLocalization();
  return (
    <View>
      <View style={styles.row}>
        <CategoryDot color={color} size={ROW_DOT_SIZE} />
        <TextField
          aria-label={t('categories.name')}
          placeholder={t('categories.name')}
          enterKeyHint="done"
          submitBehavior="submit"
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage !== null && <ErrorText message={errorMessage} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: ROW_INSET,
    paddingRight: SPACING.sm,
  },
  input: { flex: 1, minHeight: 48 },
  error: {
    marginLeft: ROW_INSET + ROW_DOT_SIZE + SPACING.md,
    marginRight: ROW_INSET,
    marginBottom: SPACING.md,
  },
});
