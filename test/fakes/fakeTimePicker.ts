import { useEffect } from 'react';

import type { ClockTime } from '@/lib/dates/wallClock';
import type { TimePickerProps } from '@/services/timePicker';

export function createFakeTimePicker() {
  let openPicker: TimePickerProps | null = null;

  function FakeTimePicker(props: TimePickerProps) {
    useEffect(() => {
      if (!props.isOpen) return;
      openPicker = props;
      return () => {
        openPicker = null;
      };
    }, [props]);
    return null;
  }

  return {
    Component: FakeTimePicker,
    /** Chooses `time` in the open picker and closes it. */
    selectTime(time: ClockTime) {
      if (!openPicker) throw new Error(`No time picker is open: time=${time}`);
      const { onChange, onClose } = openPicker;
      onChange(time);
      onClose();
    },
  };
}
