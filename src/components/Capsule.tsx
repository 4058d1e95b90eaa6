import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

/** A floating group of buttons. */
export function Capsule({ children }: { children: ReactNode }) {
  return <View style={useStyles().capsule}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADII.round,
    borderColor: colors.elevatedRim,
    backgroundColor: colors.elevated,
    boxShadow: '0 3px 12px rgba(16, 21, 28, 0.08)',
  },
}));
