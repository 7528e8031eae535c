import { useState } from 'react';

import { raiseSectionLimit, type SectionLimits } from '../../domain/genetics/section-limits';

interface SectionLimitState {
  readonly limits: SectionLimits;
  readonly raiseLimit: (sectionKey: string | number) => void;
}

export function useSectionLimits(): SectionLimitState {
  const [limits, setLimits] = useState<SectionLimits>({});
  return { limits, raiseLimit: (sectionKey) => setLimits(raiseSectionLimit(limits, sectionKey)) };
}
