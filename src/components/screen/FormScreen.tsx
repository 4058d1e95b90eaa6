import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { useOpenEditorRegistration } from '@/hooks/useOpenEditorRegistration';
import { dismissToast } from '@/store/dataActions';

import { IconButton } from '../IconButton';
import { DiscardChangesSheet } from '../sheet/DiscardChangesSheet';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface FormScreenProps {
  title: string;
  /** Enables the save button, and makes every way of leaving ask first. */
  hasChanges: boolean;
  /** Set it after a save or a delete: the screen then closes without asking. */
  isFinished: boolean;
  onSave: () => void;
  children: ReactNode;
}

export function FormScreen({ title, hasChanges, isFinished, onSave, children }: FormScreenProps) {
  const app = useApp();
  const { t } = useLocalization();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  useOpenEditorRegistration();
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  // An earlier Undo could remove the record that the form edits, and the draft with it.
  useEffect(() => dismissToast(app), [app]);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen
      title={title}
      leadingAction={
        <IconButton
          icon="close"
          size={26}
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      }
      trailingAction={
        <IconButton
          isProminent
          icon="checkmark"
          label={t('common.save')}
          disabled={!hasChanges || isFinished}
          onPress={onSave}
        />
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <DiscardChangesSheet
        isOpen={blockedAction !== null}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    </Screen>
  );
}
