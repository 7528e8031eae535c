import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { GENERATION_COUNTS, type GenerationCount } from '../domain/settings/settings';
import { useSettings } from './use-app-state';

/** State that starts at the route's `generationCount` parameter, or at the keeper's default without a valid one. */
export function useGenerationCount(): [GenerationCount, (generationCount: GenerationCount) => void] {
  const parameters = useLocalSearchParams<{ generationCount?: string }>();
  const { defaultGenerationCount } = useSettings();
  const requestedCount = GENERATION_COUNTS.find((count) => String(count) === parameters.generationCount);
  return useState(requestedCount ?? defaultGenerationCount);
}
