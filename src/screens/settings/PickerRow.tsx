import { useState } from 'react';

import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { OptionSheet, type Option } from '@/components/sheet/OptionSheet';

interface PickerRowProps<Value> {
  icon: IconName;
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function PickerRow<Value extends string | number>({
  icon,
  label,
  options,
  value,
  onChange,
}: PickerRowProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        accessory="picker"
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
