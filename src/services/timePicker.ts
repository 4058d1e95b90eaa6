import type { ClockTime } from '@/lib/dates/wallClock';

/** The implementation presents itself: a wheel in a sheet on iOS, the system dialog on Android. */
export interface TimePickerProps {
  isOpen: boolean;
  title: string;
  value: ClockTime;
  onChange: (time: ClockTime) => void;
  onClose: () => void;
}
