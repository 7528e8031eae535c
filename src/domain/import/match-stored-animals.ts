import { ID_FIELD_BY_PARENT_ROLE, PARENT_ROLES, type ParentRole } from '../animals/animal';
import { isCertainlyAfter, isIsoDate } from '../dates/partial-date';
import { createStepMonitor, type ProgressMonitor } from '../progress';
import { toMatchKey, toRegistrationKey } from './cell-text';
import type { DraftAnimal, MatchReason, StoredAnimal } from './draft-animal';
import { appendToGroup, groupByKey } from './group-by-key';
import type { ImportContext } from './import-context';
import { dropParentLink, type ImportWarning } from './import-warning';
import { toOwnImportKey } from './own-format';
import { processEach } from './process-in-chunks';

type StoredAnimalsById = ReadonlyMap<string | null, StoredAnimal>;
/** Returns a function that lists those of `storedAnimals` that a draft could be. */
type CreateLookup = (storedAnimals: readonly StoredAnimal[]) => (draft: DraftAnimal) => readonly StoredAnimal[];

function isSameText(firstText: string | null, secondText: string | null): boolean {
  return firstText !== null && secondText !== null && toMatchKey(firstText) === toMatchKey(secondText);
}

function hasOtherParent(
  draft: DraftAnimal,
  stored: StoredAnimal,
  role: ParentRole,
  storedById: StoredAnimalsById,
): boolean {
  const parent = draft[role];
  const storedParent = storedById.get(stored[ID_FIELD_BY_PARENT_ROLE[role]]);
  if (!parent || !storedParent || parent.stored === storedParent) return false;
  return !isSameText(parent.name, storedParent.name);
}

/** Returns whether no known detail tells two namesakes apart. */
function areCompatible(draft: DraftAnimal, stored: StoredAnimal, storedById: StoredAnimalsById): boolean {
  const { birthDate, registrationNo, sex } = draft;
  if (sex !== stored.sex && sex !== 'unknown' && stored.sex !== 'unknown') return false;
  if (birthDate && stored.birthDate) {
    if (isCertainlyAfter(birthDate, stored.birthDate) || isCertainlyAfter(stored.birthDate, birthDate)) return false;
  }
  if (registrationNo && stored.registrationNo && !isSameText(registrationNo, stored.registrationNo)) return false;
  if (hasOtherParent(draft, stored, 'dam', storedById)) return false;
  // Namesakes born on the same day to the same dam are one animal, and one record has the wrong sire.
  const hasSameBirthday = birthDate !== null && birthDate === stored.birthDate && isIsoDate(birthDate);
  return hasSameBirthday || !hasOtherParent(draft, stored, 'sire', storedById);
}

function createLookups({ storedAnimals, separateKeys }: ImportContext): [MatchReason, CreateLookup][] {
  const storedById: StoredAnimalsById = new Map(storedAnimals.map((animal) => [animal.id, animal]));
  const createKeyLookup: CreateLookup = (animals) => {
    const animalsByKey = groupByKey(animals, ({ importKey }) => importKey);
    for (const animal of animals) animalsByKey.set(toOwnImportKey(animal.id), [animal]);
    return ({ importKey }) => animalsByKey.get(importKey) ?? [];
  };
  const createRegistrationLookup: CreateLookup = (animals) => {
    const animalsByKey = groupByKey(animals, ({ registrationNo }) => toRegistrationKey(registrationNo));
    // The cell that names a parent without a row can hold its registration number.
    return ({ registrationNo, rowNumber, name }) =>
      animalsByKey.get(toRegistrationKey(registrationNo ?? (rowNumber === null ? name : null)) ?? '') ?? [];
  };
  const createNameLookup: CreateLookup = (animals) => {
    const animalsByKey = groupByKey(animals, ({ name }) => toMatchKey(name));
    return (draft) => {
      // Without a name column, an animal is stored under its id.
      const name = draft.identifiers.name ? draft.name : (draft.identifiers.id ?? draft.registrationNo);
      if (name === null || separateKeys.includes(draft.importKey)) return [];
      return animalsByKey.get(toMatchKey(name))?.filter((stored) => areCompatible(draft, stored, storedById)) ?? [];
    };
  };
  return [
    ['importKey', createKeyLookup],
    ['registrationNo', createRegistrationLookup],
    ['name', createNameLookup],
  ];
}

/** An ambiguous row is added as a new animal. An ambiguous parent without a row is not created, and stays unlinked. */
function handleAmbiguousDrafts(
  drafts: readonly DraftAnimal[],
  candidatesByDraft: ReadonlyMap<DraftAnimal | null, readonly StoredAnimal[]>,
  warnings: ImportWarning[],
): DraftAnimal[] {
  for (const draft of drafts) {
    if (draft.rowNumber !== null && candidatesByDraft.has(draft))
      warnings.push({ code: 'ambiguousMatch', animal: draft });
    for (const role of PARENT_ROLES) {
      const candidates = draft[role]?.rowNumber === null ? candidatesByDraft.get(draft[role]) : undefined;
      const others = candidates?.map(({ name }) => ({ name, rowNumber: null }));
      if (others) warnings.push(dropParentLink(draft, role, 'ambiguousParent', others));
    }
  }
  return drafts.filter((draft) => draft.rowNumber !== null || !candidatesByDraft.has(draft));
}

/**
 * Sets `stored` on each of `drafts` that the destination tree already has, and returns the drafts that remain. A match
 * must be unique in both directions, so two rows never become one animal.
 */
export async function matchStoredAnimals(
  context: ImportContext,
  drafts: readonly DraftAnimal[],
  warnings: ImportWarning[],
  monitor: ProgressMonitor,
): Promise<readonly DraftAnimal[]> {
  if (context.storedAnimals.length === 0) return drafts;
  const unmatchedAnimals = new Set(context.storedAnimals);
  const candidatesByDraft = new Map<DraftAnimal, readonly StoredAnimal[]>();
  const lookups = createLookups(context);

  for (const [index, [matchReason, createLookup]] of lookups.entries()) {
    const findCandidates = createLookup([...unmatchedAnimals]);
    const draftsByCandidate = new Map<StoredAnimal, DraftAnimal[]>();
    const stepMonitor = createStepMonitor(monitor, index / lookups.length, (index + 1) / lookups.length);
    await processEach(
      drafts.filter(({ stored }) => !stored),
      stepMonitor,
      (draft) => {
        const candidates = findCandidates(draft).filter(({ speciesId }) => speciesId === draft.speciesId);
        if (candidates.length > 0) candidatesByDraft.set(draft, candidates);
        for (const candidate of candidates) appendToGroup(draftsByCandidate, candidate, draft);
      },
    );
    for (const [stored, [draft, otherDraft]] of draftsByCandidate) {
      if (!draft || otherDraft || candidatesByDraft.get(draft)?.length !== 1) continue;
      draft.stored = stored;
      draft.matchReason = matchReason;
      unmatchedAnimals.delete(stored);
      candidatesByDraft.delete(draft);
    }
  }
  return handleAmbiguousDrafts(drafts, candidatesByDraft, warnings);
}
