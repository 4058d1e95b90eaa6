import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { usePromptMetrics } from './usePromptMetrics';

const DIGIT_ROWS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
];

export interface BiometricKey {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeypadProps {
  disabled: boolean;
  biometricKey?: BiometricKey;
  onDigit: (digit: number) => void;
  onDelete: () => void;
}

export function Keypad({ disabled, biometricKey, onDigit, onDelete }: KeypadProps) {
  const { t } = useLocalization();
  const styles = useStyles();
  const { keySize, keyRowGap, keyColumnGap } = usePromptMetrics();
  const rowStyle = [styles.row, { gap: keyColumnGap }];
  const keyStyle = [styles.key, { width: keySize, height: keySize }];

  function renderDigitKey(digit: number) {
    return (
      <Touchable
        key={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[keyStyle, styles.digitKey]}
      >
        <Text isInFixedShape style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={{ gap: keyRowGap }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits.join()} style={rowStyle}>
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        {biometricKey && (
          <Touchable
            aria-label={biometricKey.label}
            disabled={disabled}
            onPress={biometricKey.onPress}
            style={keyStyle}
          >
            <Icon name={biometricKey.icon} size={30} color="accent" />
          </Touchable>
        )}
        {renderDigitKey(0)}
        <Touchable
          aria-label={t('common.delete')}
          disabled={disabled}
          onPress={onDelete}
          style={keyStyle}
        >
          <Icon name="backspace-outline" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
  digitKey: { backgroundColor: colors.surface },
  digit: { fontSize: 30 },
}));
