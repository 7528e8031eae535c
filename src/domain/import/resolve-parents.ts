import { PARENT_ROLES, type ParentRole, SEX_BY_PARENT_ROLE } from '../animals/animal';
import { MAX_ANIMAL_TEXT_LENGTHS } from '../animals/animal-input';
import { findLinkIssues } from '../animals/parentage';
import type { ProgressMonitor } from '../progress';
import { toMatchKey, truncateText } from './cell-text';
import { IDENTITY_TARGETS } from './column-mapping';
import { createBlankDraft, type DraftAnimal, type Identifiers } from './draft-animal';
import { groupByKey } from './group-by-key';
import type { ImportContext } from './import-context';
import type { ImportWarning } from './import-warning';
import { toOwnImportKey } from './own-format';
import { processEach } from './process-in-chunks';

type IdentifierKind = keyof Identifiers;
type RowLookup = (kinds: readonly IdentifierKind[], text: string) => readonly DraftAnimal[];

/** With more namesakes than this, the parentage rules are not tried on each of them. */
const MAX_CANDIDATE_COUNT = 50;

/** Builds the index of each kind of identifier on first use. */
function createRowLookup(drafts: readonly DraftAnimal[], toKey: (text: string) => string): RowLookup {
  const indexes: Partial<Record<IdentifierKind, Map<string, DraftAnimal[]>>> = {};
  return (kinds, text) => {
    const key = toKey(text);
    let rows: readonly DraftAnimal[] = [];
    for (const kind of kinds) {
      indexes[kind] ??= groupByKey(drafts, ({ identifiers }) => identifiers[kind] && toKey(identifiers[kind]));
      const matches = indexes[kind].get(key);
      if (matches) rows = rows.length === 0 ? matches : [...new Set([...rows, ...matches])];
    }
    return rows;
  };
}

function hasOtherIdentifier({ identifiers }: DraftAnimal, reference: Identifiers, kinds: IdentifierKind[]): boolean {
  return kinds.some((kind) => reference[kind] !== null && identifiers[kind] !== null);
}

/** Tries the id, the registration number, then the name; each exactly, and only then ignoring case and spacing. */
function createCandidateFinder(
  { mapping }: ImportContext,
  drafts: readonly DraftAnimal[],
): (reference: Identifiers) => readonly DraftAnimal[] {
  const findExactly = createRowLookup(drafts, (text) => text);
  const findLoosely = createRowLookup(drafts, toMatchKey);
  const mappedKinds = IDENTITY_TARGETS.filter((kind) => mapping.includes(kind));

  function searchRows(reference: Identifiers): readonly DraftAnimal[] {
    const unmatchedKinds: IdentifierKind[] = [];
    for (const kind of IDENTITY_TARGETS) {
      const text = reference[kind];
      if (text === null) continue;
      // A plain "Sire" column can hold any identifier, as can "Sire ID" in a file without ids.
      const kinds = kind !== 'name' && mappedKinds.includes(kind) ? [kind] : mappedKinds;
      const exactRows = findExactly(kinds, text);
      const rows = exactRows.length > 0 ? exactRows : findLoosely(kinds, text);
      const candidates = rows
        .slice(0, MAX_CANDIDATE_COUNT + 1)
        .filter((row) => !hasOtherIdentifier(row, reference, unmatchedKinds));
      if (candidates.length > 0) return candidates;
      unmatchedKinds.push(kind);
    }
    return [];
  }

  // Siblings repeat the same reference, so each is searched once.
  const candidatesByReference = new Map<string, readonly DraftAnimal[]>();
  return (reference) => {
    const key = JSON.stringify(reference);
    const candidates = candidatesByReference.get(key) ?? searchRows(reference);
    candidatesByReference.set(key, candidates);
    return candidates;
  };
}

/** Returns the only candidate, or the only one that the parentage rules allow. */
function chooseParent(
  child: DraftAnimal,
  role: ParentRole,
  candidates: readonly DraftAnimal[],
): DraftAnimal | undefined {
  if (candidates.length === 1) return candidates[0];
  if (candidates.length > MAX_CANDIDATE_COUNT) return undefined;
  const possibleParents = candidates.filter(
    (parent) => parent !== child && findLinkIssues({ child, parent, role }, 'child').length === 0,
  );
  return possibleParents.length === 1 ? possibleParents[0] : undefined;
}

function describeReference({ name, registrationNo, id }: Identifiers): string {
  return name ?? registrationNo ?? id ?? '';
}

function createParentDraft(
  child: DraftAnimal,
  role: ParentRole,
  importKey: string,
  warnings: ImportWarning[],
): DraftAnimal {
  const parent = createBlankDraft(child.treeId, child.speciesId);
  parent.identifiers = child.parentReferences[role];
  parent.importKey = importKey;
  parent.sex = SEX_BY_PARENT_ROLE[role];
  parent.isExternal = true;
  for (const target of ['name', 'registrationNo'] as const) {
    const text = target === 'name' ? describeReference(parent.identifiers) : parent.identifiers.registrationNo;
    if (text === null) continue;
    parent[target] = truncateText(text, MAX_ANIMAL_TEXT_LENGTHS[target]);
    if (parent[target] !== text) warnings.push({ code: 'valueTooLong', animal: parent, rejected: { target, text } });
  }
  return parent;
}

/** Links each of `drafts` to its parents, and returns the drafts that it created for parents without a row. */
export async function resolveParents(
  context: ImportContext,
  drafts: readonly DraftAnimal[],
  warnings: ImportWarning[],
  monitor: ProgressMonitor,
): Promise<DraftAnimal[]> {
  const findCandidates = createCandidateFinder(context, drafts);
  const createdParents = new Map<string, DraftAnimal>();

  function findOrCreateParent(child: DraftAnimal, role: ParentRole): DraftAnimal {
    const { id, registrationNo, name } = child.parentReferences[role];
    const key = toMatchKey(id ?? registrationNo ?? name ?? '');
    const importKey = context.table.isOwnFormat && id ? toOwnImportKey(id) : `parent:${toMatchKey(name ?? '')}|${key}`;
    const parent = createdParents.get(child.speciesId + key) ?? createParentDraft(child, role, importKey, warnings);
    createdParents.set(child.speciesId + key, parent);
    return parent;
  }

  function linkParent(child: DraftAnimal, role: ParentRole): void {
    const text = describeReference(child.parentReferences[role]);
    if (text === '') return;
    const candidates = findCandidates(child.parentReferences[role]);
    const parent = candidates.length === 0 ? findOrCreateParent(child, role) : chooseParent(child, role, candidates);
    if (parent) child[role] = parent;
    else
      warnings.push({ code: 'ambiguousParent', animal: child, others: candidates, rejected: { target: role, text } });
  }

  await processEach(drafts, monitor, (child) => PARENT_ROLES.forEach((role) => linkParent(child, role)));
  return [...createdParents.values()];
}
