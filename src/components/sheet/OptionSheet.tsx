import { GroupedList } from '../GroupedList';
import { OptionRow, type OptionRowProps } from '../OptionRow';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

export interface Option<Value> extends Omit<OptionRowProps, 'isSelected' | 'onPress'> {
  value: Value;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** One press selects an option and closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  isOpen,
  title,
  options,
  value: selectedValue,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader title={title} />
      <SheetScrollView>
        <GroupedList>
          {options.map(({ value, ...rowProps }) => (
            <OptionRow
              key={String(value)}
              {...rowProps}
              isSelected={value === selectedValue}
              onPress={() => {
                onClose();
                onChange(value);
              }}
            />
          ))}
        </GroupedList>
      </SheetScrollView>
    </Sheet>
  );
}
