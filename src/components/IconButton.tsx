import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';
import type { ColorName } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  /** Draws the glyph on an accent disc. */
  isProminent?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  size = 23,
  isProminent,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      {isProminent ? (
        <View style={styles.disc}>
          <Icon name={icon} size={size} color="onAccent" />
        </View>
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 34,
    height: 34,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
