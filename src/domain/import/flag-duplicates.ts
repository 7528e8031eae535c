import { toRegistrationKey } from './cell-text';
import type { DraftAnimal } from './draft-animal';
import { groupByKey } from './group-by-key';
import type { ImportWarning } from './import-warning';
import type { Table } from './table';

function listKeyGetters({ isOwnFormat }: Table): ((draft: DraftAnimal) => string | null)[] {
  return [
    ({ identifiers }) => identifiers.id,
    // An export is reproduced unchanged, even if two of its animals share a registration number.
    ({ registrationNo }) => (isOwnFormat ? null : toRegistrationKey(registrationNo)),
    ({ identifiers, importKey }) => identifiers.name && importKey,
  ];
}

/** Warns of each row that repeats the identity of an earlier row. Both stay animals, with distinct import keys. */
export function flagDuplicates(table: Table, drafts: readonly DraftAnimal[], warnings: ImportWarning[]): void {
  const originalsByRepeat = new Map<DraftAnimal, DraftAnimal[]>();
  for (const getKey of listKeyGetters(table)) {
    groupByKey(drafts, getKey).forEach((group) => {
      if (group.length > 1) group.slice(1).forEach((repeat) => originalsByRepeat.set(repeat, group.slice(0, 1)));
    });
  }
  originalsByRepeat.forEach((others, animal) => warnings.push({ code: 'duplicateRow', animal, others }));

  const countsByKey = new Map<string, number>();
  for (const draft of drafts) {
    const earlierCount = countsByKey.get(draft.importKey) ?? 0;
    countsByKey.set(draft.importKey, earlierCount + 1);
    if (earlierCount > 0) draft.importKey = `repeat-${earlierCount}:${draft.importKey}`;
  }
}
