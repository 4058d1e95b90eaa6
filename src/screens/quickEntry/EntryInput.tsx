import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';
import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import {
  applyTextChange,
  EMPTY_ENTRY_FIELD,
  submitDraft,
  type EntryResult,
} from '@/lib/quickEntry/entryField';
import { MAX_PASTED_LINE_COUNT } from '@/lib/quickEntry/pastedLines';
import { showToast } from '@/store/dataActions';
import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

export interface EntryInputHandle {
  saveDraft: () => void;
  focusField: () => void;
}

interface EntryInputProps {
  ref: Ref<EntryInputHandle>;
  onSave: (titles: string[]) => void;
}

/** Return inserts a newline, which `applyTextChange` turns into a task. See `EntryField` for why. */
export function EntryInput({ ref, onSave }: EntryInputProps) {
  const app = useApp();
  const { t } = useLocalization();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  // A ref, because several change events can arrive before the next render.
  const fieldRef = useRef(EMPTY_ENTRY_FIELD);
  const [draft, setDraft] = useState('');

  function applyResult({ field, titles }: EntryResult) {
    fieldRef.current = field;
    setDraft(field.draft);
    if (titles === null) {
      showToast(app, {
        message: t('calendar.quickEntry.tooManyLines', { limit: MAX_PASTED_LINE_COUNT }),
      });
    } else if (titles.length > 0) onSave(titles);
  }

  function saveDraft() {
    applyResult(submitDraft(fieldRef.current));
  }

  function focusField() {
    inputRef.current?.focus();
  }

  useImperativeHandle(ref, () => ({ saveDraft, focusField }));

  return (
    <View style={styles.frame}>
      <TextField
        ref={inputRef}
        testID="quick-entry-input"
        aria-label={t('calendar.quickEntry.placeholder')}
        placeholder={t('calendar.quickEntry.placeholder')}
        variant="task"
        autoFocus
        multiline
        submitBehavior="newline"
        value={draft}
        onChangeText={(text) => applyResult(applyTextChange(fieldRef.current, text))}
        style={styles.input}
      />
      <IconButton
        isProminent
        icon="arrow-up"
        size={21}
        label={t('calendar.quickEntry.submit')}
        disabled={draft.trim() === ''}
        onPress={() => {
          saveDraft();
          focusField();
        }}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 3,
    borderWidth: 1.5,
    borderRadius: RADII.card,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    maxHeight: 100,
    paddingLeft: 14,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
}));
