import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';
import { SheetScrollView } from './SheetScrollView';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  /** Stacked above the cancel button. An action does not close the sheet by itself. */
  actions: readonly ButtonProps[];
  cancelLabel?: string;
  onClose: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  actions,
  cancelLabel,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useLocalization();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetScrollView>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="detail" color="secondaryText">
              {message}
            </Text>
          )}
        </View>
        {children}
        <View style={styles.buttons}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            disabled={actions.some(({ isBusy }) => isBusy)}
            onPress={onClose}
          />
        </View>
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6, paddingTop: SPACING.sm },
  buttons: { gap: SPACING.sm },
});
