import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { useCalendarLayout } from './calendarLayout';

/** Fades the rows that scroll under the floating toolbar. */
export function BottomFade() {
  const { background } = useTheme().colors;
  const { toolbarClearance } = useCalendarLayout();
  return (
    <View aria-hidden style={[styles.fade, { height: toolbarClearance - SPACING.xs }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="bottomFade" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity={0} />
            <Stop offset="0.45" stopColor={background} stopOpacity={0.92} />
            <Stop offset="1" stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#bottomFade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
