import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { AnimalInput } from '../../operations/animals/save-animal';

/** Focuses the custom field that the route's `focusedFieldId` parameter names. */
export function useCustomFieldFocus({ setFocus }: UseFormReturn<AnimalInput>): void {
  const { focusedFieldId } = useLocalSearchParams<{ focusedFieldId?: string }>();
  useEffect(() => {
    if (focusedFieldId) setFocus(`customTexts.${focusedFieldId}`);
  }, [focusedFieldId, setFocus]);
}
