import { useLocalization } from '@/hooks/useLocalization';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ isOpen, onDiscard, onClose }: DiscardChangesSheetProps) {
  const { t } = useLocalization();

  function discardChanges() {
    onClose();
    onDiscard();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      actions={[
        { variant: 'destructive', label: t('common.discard.confirm'), onPress: discardChanges },
      ]}
      cancelLabel={t('common.discard.keepEditing')}
      onClose={onClose}
    />
  );
}
