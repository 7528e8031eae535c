import { createContext } from 'react';

import type { IsoDate } from '../domain/dates/iso-date';
import { useRequiredContext } from './use-required-context';

export const TodayContext = createContext<IsoDate | null>(null);

/** Returns the current date, and renders again when it changes. */
export function useToday(): IsoDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
