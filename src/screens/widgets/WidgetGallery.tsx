import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import type { WidgetSnapshot } from '@/lib/widgets/widgetSnapshot';
import { SPACING } from '@/theme/metrics';

import { CountLayout, LargeLayout, MediumLayout, SmallLayout } from './HomeScreenLayouts';
import { LockScreenLayout } from './LockScreenLayout';
import { WALLPAPER_COLORS } from './wallpaperColors';
import { GALLERY_PADDING, MAX_WIDGET_WIDTH, WidgetFrame } from './WidgetFrame';

const UPCOMING_DAY_COUNT = 3;

interface WidgetGalleryProps {
  snapshot: WidgetSnapshot;
  /** Android has a count-only size instead of the Lock Screen widget. */
  isAndroid: boolean;
}

export function WidgetGallery({ snapshot: { days, labels }, isAndroid }: WidgetGalleryProps) {
  const [day, ...laterDays] = days;
  if (!day) return null;
  return (
    <View>
      <Wallpaper />
      <View style={styles.column}>
        <View style={[styles.row, isAndroid && styles.androidRow]}>
          <WidgetFrame kind="small">
            <SmallLayout day={day} />
          </WidgetFrame>
          {isAndroid ? (
            <WidgetFrame kind="count">
              <CountLayout day={day} />
            </WidgetFrame>
          ) : (
            <WidgetFrame kind="lockScreen">
              <LockScreenLayout day={day} labels={labels} />
            </WidgetFrame>
          )}
        </View>
        <WidgetFrame kind="medium">
          <MediumLayout day={day} />
        </WidgetFrame>
        <WidgetFrame kind="large">
          <LargeLayout
            day={day}
            upcomingDays={laterDays.slice(0, UPCOMING_DAY_COUNT)}
            labels={labels}
          />
        </WidgetFrame>
      </View>
    </View>
  );
}

function Wallpaper() {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="wallpaper" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={WALLPAPER_COLORS.top} />
          <Stop offset="1" stopColor={WALLPAPER_COLORS.bottom} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#wallpaper)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_WIDGET_WIDTH + 2 * GALLERY_PADDING,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingHorizontal: GALLERY_PADDING,
    paddingVertical: SPACING.lg,
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  androidRow: { justifyContent: 'flex-start', gap: SPACING.lg },
});
