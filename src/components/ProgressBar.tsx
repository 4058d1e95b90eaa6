import { View } from 'react-native';

import { RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: RADII.round, backgroundColor: colors.fill },
  bar: { flex: 1, borderRadius: RADII.round, backgroundColor: colors.accent },
}));
