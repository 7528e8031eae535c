import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { createBlankParentFields } from '../../domain/animals/animal-input';
import type { CustomTexts } from '../../domain/custom-fields/custom-texts';
import { findNextEmptySlot, type EmptySlot } from '../../domain/pedigree/pedigree';
import { getParentRole } from '../../domain/pedigree/pedigree-positions';
import { useCustomTexts } from '../../hooks/use-custom-fields';
import { useEditForm } from '../../hooks/use-edit-form';
import { useLocalizer } from '../../hooks/use-localizer';
import { useSheet } from '../../hooks/use-sheet';
import type { AnimalInput } from '../../operations/animals/save-animal';
import { createParent, linkSuggestedParent } from '../../operations/pedigree/add-parent';
import { getPedigree, type AnimalPedigree } from '../../operations/pedigree/get-pedigree';
import type { Services } from '../../services/services';
import { describeSlot } from './describe-relation';

/** The slot that the form fills, and the pedigree as it is before that. */
export interface AncestorStep {
  readonly pedigree: AnimalPedigree;
  readonly slot: EmptySlot;
}

interface SaveRequest {
  /** Whether the form moves to the next empty slot after saving. Otherwise it closes. */
  readonly shouldAdvance: boolean;
  /** The existing animal that fills the slot. If absent, the form's values create one. */
  readonly existingId?: string;
}

export interface AncestorForm {
  readonly step: AncestorStep;
  readonly form: UseFormReturn<AnimalInput>;
  readonly saveAncestor: (request: SaveRequest) => void;
  readonly skipSlot: () => void;
}

function createInitialFields({ position, child }: EmptySlot, customTexts: CustomTexts): AnimalInput {
  return { ...createBlankParentFields(child, getParentRole(position)), breed: child.breed, customTexts };
}

/** One form serves every slot in turn, so the name input stays mounted and the keyboard stays open. */
export function useAncestorForm(initialStep: AncestorStep): AncestorForm {
  const { t } = useLocalizer();
  const { closeSheet } = useSheet();
  const blankTexts = useCustomTexts();
  const [step, setStep] = useState(initialStep);
  const requestRef = useRef<SaveRequest>({ shouldAdvance: false });
  const { form, submitForm } = useEditForm({
    defaultValues: createInitialFields(initialStep.slot, blankTexts),
    save: fillSlot,
    onSaved: (pedigree): void => (requestRef.current.shouldAdvance ? advanceStep(pedigree) : closeSheet()),
  });

  useEffect(() => form.setFocus('name'), [form, step]);

  async function fillSlot(services: Services, fields: AnimalInput): Promise<AnimalPedigree> {
    const { pedigree, slot } = step;
    const { existingId } = requestRef.current;
    const role = getParentRole(slot.position);
    if (existingId) await linkSuggestedParent(services, slot.child.id, role, existingId);
    else await createParent(services, slot.child.id, role, fields);
    return getPedigree(services, pedigree.animal.id, pedigree.generationCount);
  }

  function advanceStep(pedigree: AnimalPedigree): void {
    const slot = findNextEmptySlot(pedigree, step.slot.position);
    if (!slot) {
      closeSheet();
      return;
    }
    setStep({ pedigree, slot });
    form.reset(createInitialFields(slot, blankTexts), { keepFieldsRef: true });
    AccessibilityInfo.announceForAccessibility(describeSlot(t, slot));
  }

  function saveAncestor(request: SaveRequest): void {
    requestRef.current = request;
    submitForm();
  }

  return { step, form, saveAncestor, skipSlot: () => advanceStep(step.pedigree) };
}
