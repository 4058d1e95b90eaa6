import { StyleSheet, View } from 'react-native';

import { SheetHost } from '@/components/sheet/SheetHost';
import { Toast } from '@/components/Toast';
import { useAppState } from '@/hooks/useApp';
import { StorageErrorScreen } from '@/screens/backup/StorageErrorScreen';
import { useCalendarLayout } from '@/screens/calendar/calendarLayout';
import { SaveFailedBanner } from '@/screens/errors/SaveFailedBanner';
import { SPACING } from '@/theme/metrics';

import { Navigation } from './Navigation';

/** Everything behind the lock. */
export function AppContent() {
  const isLoaded = useAppState((state) => state.loadStatus === 'ready');
  // Quick Entry shows the toast inside its sheet, above the keyboard.
  const isQuickEntryOpen = useAppState((state) => state.isQuickEntryOpen);
  const { toolbarClearance } = useCalendarLayout();
  return (
    <SheetHost>
      <SaveFailedBanner>{isLoaded ? <Navigation /> : <StorageErrorScreen />}</SaveFailedBanner>
      <View style={[styles.toastArea, { bottom: toolbarClearance }]}>
        {!isQuickEntryOpen && <Toast />}
      </View>
    </SheetHost>
  );
}

const styles = StyleSheet.create({
  toastArea: {
    position: 'absolute',
    top: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
});
