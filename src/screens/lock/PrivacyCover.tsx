import { View } from 'react-native';

import { AppLogo } from '@/components/AppLogo';
import { createStylesHook } from '@/theme/theme';

/** What the app switcher captures in place of the user's data. */
export function PrivacyCover() {
  const styles = useStyles();
  return (
    <View testID="privacy-cover" style={styles.cover}>
      <AppLogo size={64} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
