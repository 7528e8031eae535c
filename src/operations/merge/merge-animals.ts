import { deleteAnimalRow, updateAnimal } from '../../database/animal-queries';
import { replaceCustomValues } from '../../database/custom-field-queries';
import { moveAnimalReferences } from '../../database/merge-queries';
import { upsertSale } from '../../database/sale-queries';
import { replaceAnimalTags } from '../../database/tag-queries';
import type { IsoDate } from '../../domain/dates/iso-date';
import { FailureError } from '../../domain/failures/failure';
import {
  applyChoices,
  type Comparison,
  type MergeChoices,
  type MergePair,
  mergeValues,
} from '../../domain/merge/merge-values';
import type { Localizer } from '../../i18n/localizer';
import { describeAttribute } from '../../i18n/merge-text';
import type { Services } from '../../services/services';
import { checkChangedParentage } from '../animals/check-parentage';
import { writeAnimalChanges } from '../animals/write-animal';
import { getToday } from '../current-time';
import { type MergeCandidate, readComparison } from './compare-animals';

/** Joins both animals' notes and a line for each conflicting value that is not kept. */
function mergeNotes(
  localizer: Localizer,
  { first, second }: MergePair<MergeCandidate>,
  comparisons: readonly Comparison[],
  mergeDate: IsoDate,
): string {
  const discardedLines = comparisons
    .filter(({ isConflict }) => isConflict)
    .map((comparison) => describeAttribute(localizer, comparison, comparison.keptSide === 'first' ? second : first));
  const discardedText =
    discardedLines.length > 0 && [localizer.t('merge.noteHeading', { mergeDate }), ...discardedLines].join('\n');
  return [...new Set([first.notes, second.notes]), discardedText].filter(Boolean).join('\n\n');
}

/** Merges the second animal into the first, in one transaction. */
export function mergeAnimals(
  services: Services,
  localizer: Localizer,
  animalIds: MergePair<string>,
  choices: MergeChoices,
): Promise<void> {
  return services.database.runTransaction(async (transaction) => {
    const { candidates, comparisons: defaultComparisons, failure } = await readComparison(transaction, animalIds);
    if (failure) throw new FailureError(failure);

    const { first, second } = candidates;
    const comparisons = applyChoices(defaultComparisons, choices);
    const { fields, litterId, customValues, sale } = mergeValues(candidates, comparisons);
    const notes = mergeNotes(localizer, candidates, comparisons, getToday(services));

    // The merged fields must suit the offspring, plans and litters of both animals.
    await checkChangedParentage(transaction, second, { ...second, ...fields });
    const mergedAnimal = await writeAnimalChanges(services, transaction, first.id, { ...fields, notes });

    await moveAnimalReferences(transaction, second.id, first.id);
    await deleteAnimalRow(transaction, second.id);
    await updateAnimal(transaction, {
      ...mergedAnimal,
      litterId,
      primaryPhotoId: first.primaryPhotoId ?? second.primaryPhotoId,
      importKey: first.importKey ?? second.importKey,
    });
    await replaceCustomValues(transaction, first.id, customValues);
    await replaceAnimalTags(transaction, first.id, [...new Set([...first.tags, ...second.tags].map(({ id }) => id))]);
    if (sale) await upsertSale(transaction, sale);
  });
}
