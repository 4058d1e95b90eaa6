import { Button } from '@/components/Button';
import { DatePicker } from '@/components/calendar/DatePicker';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { SheetScrollView } from '@/components/sheet/SheetScrollView';
import { useBackButton } from '@/hooks/useBackButton';
import { useLocalization } from '@/hooks/useLocalization';
import type { IsoDate } from '@/lib/dates/isoDate';

interface EndDatePickerProps {
  value: IsoDate;
  onChange: (until: IsoDate | null) => void;
  onClose: () => void;
}

/** The second page of the custom repeat sheet. */
export function EndDatePicker({ value, onChange, onClose }: EndDatePickerProps) {
  const { t } = useLocalization();
  useBackButton(true, onClose);

  function selectEndDate(until: IsoDate | null) {
    onClose();
    onChange(until);
  }

  return (
    <>
      <SheetHeader
        title={t('task.repeat.endDate')}
        action={{ label: t('common.cancel'), onPress: onClose }}
      />
      <SheetScrollView>
        <DatePicker value={value} onChange={selectEndDate} />
        <Button
          variant="secondary"
          label={t('task.repeat.noEndDate')}
          onPress={() => selectEndDate(null)}
        />
      </SheetScrollView>
    </>
  );
}
