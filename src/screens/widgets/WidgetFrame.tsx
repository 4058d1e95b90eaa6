import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/theme';

import { WALLPAPER_COLORS } from './wallpaperColors';

export const MAX_WIDGET_WIDTH = 350;
export const GALLERY_PADDING = SPACING.md;

const WIDGET_SIZES = {
  count: { width: 76, height: 76 },
  lockScreen: { width: 166, height: 166 },
  small: { width: 166, height: 166 },
  medium: { width: MAX_WIDGET_WIDTH, height: 160 },
  large: { width: MAX_WIDGET_WIDTH, height: 380 },
};

interface WidgetFrameProps {
  kind: keyof typeof WIDGET_SIZES;
  children: ReactNode;
}

/** Lays out `children` at a widget's real size, scales them to fit the window, and adds a caption. */
export function WidgetFrame({ kind, children }: WidgetFrameProps) {
  const styles = useStyles();
  const { t } = useLocalization();
  const availableWidth = useWindowDimensions().width - 2 * (SPACING.lg + GALLERY_PADDING);
  const scale = Math.min(1, availableWidth / MAX_WIDGET_WIDTH);
  const { width, height } = WIDGET_SIZES[kind];
  return (
    <View accessible testID={`widget-preview-${kind}`} style={{ width: width * scale }}>
      <View style={[styles.scaledBounds, { height: height * scale }]}>
        <View
          style={[
            styles.widget,
            kind === 'lockScreen' && styles.lockScreen,
            { width, height, transform: [{ scale }] },
          ]}
        >
          {children}
        </View>
      </View>
      <Text variant="smallLabel" style={styles.caption}>
        {t(`widgets.guide.sizes.${kind}`)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scaledBounds: { alignItems: 'center', justifyContent: 'center' },
  widget: { overflow: 'hidden', borderRadius: 24, backgroundColor: colors.surface },
  lockScreen: { backgroundColor: WALLPAPER_COLORS.lockScreen },
  caption: { marginTop: 6, color: WALLPAPER_COLORS.text, textAlign: 'center' },
}));
