import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="secondaryText" />
      <TextField
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          size={18}
          color="secondaryText"
          label={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));
