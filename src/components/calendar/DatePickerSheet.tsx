import { useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';

import { Sheet } from '../sheet/Sheet';
import { SheetHeader } from '../sheet/SheetHeader';
import { SheetScrollView } from '../sheet/SheetScrollView';
import { DatePicker } from './DatePicker';

interface DatePickerSheetProps {
  isOpen: boolean;
  title: string;
  value: IsoDate;
  onChange: (date: IsoDate) => void;
  onClose: () => void;
}

/** One press selects a date and closes the sheet. */
export function DatePickerSheet({ isOpen, title, value, onChange, onClose }: DatePickerSheetProps) {
  const { t } = useLocalization();
  const today = useAppState((state) => state.today);

  function selectDate(date: IsoDate) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader
        title={title}
        action={{ label: t('common.today'), onPress: () => selectDate(today) }}
      />
      <SheetScrollView>
        <DatePicker value={value} onChange={selectDate} />
      </SheetScrollView>
    </Sheet>
  );
}
