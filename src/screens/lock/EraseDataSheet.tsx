import { useApp } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { eraseAllData } from '@/store/lock/eraseActions';

import { EraseConfirmSheet } from './EraseConfirmSheet';

interface EraseDataSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function EraseDataSheet({ isOpen, onClose }: EraseDataSheetProps) {
  const app = useApp();
  const { t } = useLocalization();
  return (
    <EraseConfirmSheet
      isOpen={isOpen}
      title={t('passcode.erase.title')}
      message={t('passcode.erase.message')}
      onErase={() => eraseAllData(app)}
      onClose={onClose}
    />
  );
}
