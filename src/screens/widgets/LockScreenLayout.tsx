import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { WidgetDay, WidgetLabels } from '@/lib/widgets/widgetSnapshot';
import { RADII, SPACING } from '@/theme/metrics';

import { WALLPAPER_COLORS } from './wallpaperColors';
import { WidgetText } from './WidgetParts';

/** The circular widget above the rectangular one. */
export function LockScreenLayout({ day, labels }: { day: WidgetDay; labels: WidgetLabels }) {
  return (
    <View style={styles.layout}>
      <View style={styles.disc}>
        <Icon name="checkmark-circle-outline" size={15} style={styles.text} />
        <WidgetText style={[styles.text, styles.count]}>{day.openCount}</WidgetText>
      </View>
      <WidgetText variant="bodyStrong" style={styles.text}>
        {labels.today}
      </WidgetText>
      <WidgetText variant="detail" numberOfLines={2} style={styles.text}>
        {day.summary}
      </WidgetText>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: WALLPAPER_COLORS.lockScreenDisc,
  },
  text: { color: WALLPAPER_COLORS.text, textAlign: 'center' },
  count: { fontSize: 22, fontWeight: '700' },
});
