import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export interface OptionRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'leading' | 'disabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

/** One choice in a single-selection list. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark" size={22} color="accent" />}
      {...rowProps}
    />
  );
}
