import { StyleSheet, View } from 'react-native';

import { ErrorText } from '@/components/ErrorText';
import { GroupedList, ROW_INSET } from '@/components/GroupedList';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from '@/lib/model/textLimits';
import { SPACING } from '@/theme/metrics';

import type { TaskFieldsProps } from './useTaskForm';

export function TextFields({ form: { draft, errors, setField } }: TaskFieldsProps) {
  const { t, formatNumber } = useLocalization();

  function formatError(error: 'empty' | 'tooLong', maxLength: number): string {
    return error === 'empty'
      ? t('task.errors.emptyTitle')
      : t('task.errors.tooLong', { limit: formatNumber(maxLength) });
  }

  return (
    <GroupedList>
      <GrowingField
        aria-label={t('task.fields.title')}
        placeholder={t('task.fields.title')}
        variant="detailTitle"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={draft.title}
        onChangeText={(title) => setField('title', title)}
        errorMessage={errors.title && formatError(errors.title, MAX_TITLE_LENGTH)}
        style={styles.title}
      />
      <GrowingField
        aria-label={t('task.fields.note')}
        placeholder={t('task.notePlaceholder')}
        variant="note"
        value={draft.note}
        onChangeText={(note) => setField('note', note)}
        errorMessage={errors.note && formatError(errors.note, MAX_NOTE_LENGTH)}
        style={styles.note}
      />
    </GroupedList>
  );
}

/** It does not scroll by itself, so the screen can keep its caret above the keyboard. */
function GrowingField({ errorMessage, ...fieldProps }: TextFieldProps & { errorMessage?: string }) {
  return (
    <View>
      <TextField multiline scrollEnabled={false} textAlignVertical="top" {...fieldProps} />
      {errorMessage !== undefined && <ErrorText message={errorMessage} style={styles.error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: ROW_INSET, paddingVertical: SPACING.lg },
  note: { minHeight: 88, paddingHorizontal: ROW_INSET, paddingVertical: SPACING.md },
  error: { marginTop: -SPACING.sm, paddingHorizontal: ROW_INSET, paddingBottom: SPACING.md },
});
