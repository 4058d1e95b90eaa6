import { Switch } from 'react-native';

import { useTheme } from '@/theme/theme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_COLOR = '#FFFFFF';

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ isOn, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={THUMB_COLOR}
          trackColor={{ false: colors.handle, true: colors.accent }}
        />
      }
    />
  );
}
