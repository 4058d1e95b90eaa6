import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { Sheet } from '@/components/sheet/Sheet';
import { SheetHeader } from '@/components/sheet/SheetHeader';
import { useApp, useAppState } from '@/hooks/useApp';
import { useLocalization } from '@/hooks/useLocalization';
import { getLocalTime, toLocalInstant } from '@/lib/dates/wallClock';
import type { TimePickerProps } from '@/services/timePicker';
import { useTheme } from '@/theme/theme';

/** The pickers take an instant. No time zone skips or repeats a time on this date. */
const REFERENCE_DATE = '2025-01-15';

export function NativeTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? <TimeDialog {...props} /> : <TimeWheelSheet {...props} />;
}

function TimeDialog({ isOpen, value, onChange, onClose }: TimePickerProps) {
  const { store } = useApp();
  const { uses24HourClock } = useLocalization();
  // The dialog has its own window, which would stay above the lock screen. Unmounting dismisses it.
  const isLocked = useAppState((state) => state.lock.isLocked);
  if (!isOpen || isLocked) return null;
  return (
    <DateTimePicker
      mode="time"
      is24Hour={uses24HourClock ?? undefined}
      value={toLocalInstant(REFERENCE_DATE, value)}
      onValueChange={(_, instant) => {
        // Closing comes first, because a new `value` would open the dialog again.
        onClose();
        // The dismissal is asynchronous, so a result can still arrive after the lock.
        if (!store.getState().lock.isLocked) onChange(getLocalTime(instant));
      }}
      onDismiss={onClose}
    />
  );
}

/** It sets no `locale`, which would override the device's 12- or 24-hour setting. */
function TimeWheelSheet({ isOpen, title, value, onChange, onClose }: TimePickerProps) {
  const { t } = useLocalization();
  const { scheme } = useTheme();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <SheetHeader title={title} action={{ label: t('common.done'), onPress: onClose }} />
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={scheme}
        value={toLocalInstant(REFERENCE_DATE, value)}
        onValueChange={(_, instant) => onChange(getLocalTime(instant))}
        style={styles.wheel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
