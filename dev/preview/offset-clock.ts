import { toLocalNoon, type IsoDate } from '../../src/domain/dates/iso-date';
import type { Clock } from '../../src/services/clock';

/** Returns a clock that runs from noon of `startDate`, so that records still get ascending timestamps. */
export function createOffsetClock(startDate: IsoDate): Clock {
  const offsetMs = toLocalNoon(startDate).getTime() - Date.now();
  return { getCurrentTime: () => new Date(Date.now() + offsetMs) };
}
