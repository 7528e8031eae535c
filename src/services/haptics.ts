export type HapticFeedback = 'success' | 'error' | 'selection' | 'impact';

export interface Haptics {
  readonly playFeedback: (feedback: HapticFeedback) => void;
}
