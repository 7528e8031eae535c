import type { Clock } from '../../src/services/clock';

/** A clock that changes only through `setCurrentTime`. It starts at local noon on 2027-01-08. */
export class FakeClock implements Clock {
  private currentTime = new Date(2027, 0, 8, 12);

  getCurrentTime = (): Date => new Date(this.currentTime);

  setCurrentTime(time: Date): void {
    this.currentTime = time;
  }
}
