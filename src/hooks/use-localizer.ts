import { createContext } from 'react';

import type { Localizer } from '../i18n/localizer';
import { useRequiredContext } from './use-required-context';

export const LocalizerContext = createContext<Localizer | null>(null);

export function useLocalizer(): Localizer {
  return useRequiredContext(LocalizerContext, 'LocalizerContext');
}
