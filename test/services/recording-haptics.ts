import type { HapticFeedback, Haptics } from '../../src/services/haptics';

export class RecordingHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback = (feedback: HapticFeedback): void => {
    this.playedFeedback.push(feedback);
  };
}
