import { toIsoDate, type IsoDate, type Timestamp } from '../domain/dates/iso-date';
import type { Services } from '../services/services';

export function getToday(services: Services): IsoDate {
  return toIsoDate(services.clock.getCurrentTime());
}

export function getTimestamp(services: Services): Timestamp {
  return services.clock.getCurrentTime().toISOString();
}
