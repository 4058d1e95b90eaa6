import { Sheet } from '@/components/sheet/Sheet';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { useLocalization } from '@/hooks/useLocalization';

import { CategoryPicker, type CategoryPickerProps } from './CategoryPicker';

interface CategoryPickerSheetProps extends CategoryPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Selecting or creating a category closes the sheet. */
export function CategoryPickerSheet({
  isOpen,
  value,
  onChange,
  onClose,
}: CategoryPickerSheetProps) {
  const { t } = useLocalization();

  function selectCategory(categoryId: string | null) {
    onClose();
    onChange(categoryId);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader title={t('categories.pickerTitle')} />
      <CategoryPicker value={value} onChange={selectCategory} />
    </Sheet>
  );
}
