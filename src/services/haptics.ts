export type HapticFeedback = 'light' | 'selection' | 'error';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
