import { PARENT_ROLES } from '../animals/animal';
import { findLifeDateIssues } from '../animals/animal-input';
import { type DatedPairing, findLinkIssues, findPairingIssues } from '../animals/parentage';
import type { IsoDate } from '../dates/iso-date';
import { createStepMonitor, type ProgressMonitor } from '../progress';
import { breakCycles, type DraftLink, isStoredLink } from './break-cycles';
import type { DraftAnimal } from './draft-animal';
import { groupByKey } from './group-by-key';
import type { ImportContext } from './import-context';
import { clearValue, dropParentLink, type ImportWarning } from './import-warning';
import { processEach } from './process-in-chunks';
import { findVertexCover } from './vertex-cover';

interface LinkConflicts {
  readonly sex: DraftLink[];
  readonly birthDate: DraftLink[];
}

function repairLifeDates(draft: DraftAnimal, today: IsoDate, warnings: ImportWarning[]): void {
  const issue = findLifeDateIssues(draft, today)[0];
  if (!issue) return;
  const field = issue.field === 'deathDate' && !draft.stored?.deathDate ? 'deathDate' : 'birthDate';
  if (draft.stored?.[field]) return;
  warnings.push(clearValue(draft, field, issue.failure.code === 'dateInFuture' ? 'futureDate' : 'deathBeforeBirth'));
  repairLifeDates(draft, today, warnings);
}

/** Keeps the stored link, or else the one that the parent's sex allows. */
function repairSameParents(draft: DraftAnimal, warnings: ImportWarning[]): void {
  if (!draft.sire || draft.sire !== draft.dam) return;
  const keepsDam = isStoredLink(draft, 'dam') || (!isStoredLink(draft, 'sire') && draft.sire.sex === 'female');
  warnings.push(dropParentLink(draft, keepsDam ? 'sire' : 'dam', 'sameParents'));
}

/** Clears a sex or birth date that the file gives to a stored animal whose plans or litters contradict it. */
function repairPairings(
  drafts: readonly DraftAnimal[],
  pairings: readonly DatedPairing[],
  warnings: ImportWarning[],
): void {
  const matchesByStoredId = groupByKey(drafts, ({ stored, matchReason }) => (matchReason && stored?.id) ?? null);
  for (const { sireId, damId, date } of pairings) {
    for (const role of PARENT_ROLES) {
      for (const parent of matchesByStoredId.get((role === 'sire' ? sireId : damId) ?? '') ?? []) {
        for (const { field } of findPairingIssues(parent, { role, mate: undefined, date })) {
          const target = field === 'sex' ? 'sex' : 'birthDate';
          if (parent[target] !== parent.stored?.[target]) warnings.push(clearValue(parent, target, 'pairingConflict'));
        }
      }
    }
  }
}

/** Drops `link` if clearing values of the file cannot make it valid, and otherwise adds it to `conflicts`. */
function checkLink(link: DraftLink, conflicts: LinkConflicts, warnings: ImportWarning[]): void {
  const { child, parent, role } = link;
  const fields = findLinkIssues(link, 'parent').map(({ field }) => field);
  if (fields.length === 0) return;
  const isSexStored = fields.includes('sex') && parent.stored?.sex === parent.sex;
  const areDatesStored = fields.includes('birthDate') && parent.stored?.birthDate && child.stored?.birthDate;
  if (fields.includes('speciesId')) {
    warnings.push(dropParentLink(child, role, 'speciesMismatch'));
  } else if (isSexStored || areDatesStored) {
    warnings.push(dropParentLink(child, role, 'storedConflict'));
  } else {
    if (fields.includes('sex')) conflicts.sex.push(link);
    if (fields.includes('birthDate')) conflicts.birthDate.push(link);
  }
}

function repairSexes(links: readonly DraftLink[], warnings: ImportWarning[]): void {
  for (const [parent, parentLinks] of groupByKey(links, (link) => link.parent)) {
    const offspring = parentLinks.map(({ child }) => child);
    warnings.push(clearValue(parent, 'sex', parent.sex === 'female' ? 'femaleSire' : 'maleDam', offspring));
  }
}

/** Clears the fewest birth dates that leave no conflict. A stored date stays, so the one opposite it is cleared. */
function repairBirthDates(links: readonly DraftLink[], warnings: ImportWarning[]): void {
  const forcedDrafts = new Set<DraftAnimal>();
  for (const { child, parent } of links) {
    if (child.stored?.birthDate) forcedDrafts.add(parent);
    if (parent.stored?.birthDate) forcedDrafts.add(child);
  }
  const openLinks = links.filter(({ child, parent }) => !forcedDrafts.has(child) && !forcedDrafts.has(parent));
  const chosenDrafts = findVertexCover(openLinks.map(({ child, parent }) => [child, parent] as const));

  const linksByParent = groupByKey(links, ({ parent }) => parent);
  const linksByChild = groupByKey(links, ({ child }) => child);
  for (const draft of [...forcedDrafts, ...chosenDrafts]) {
    const offspring = linksByParent.get(draft)?.map(({ child }) => child);
    const parents = linksByChild.get(draft)?.map(({ parent }) => parent);
    warnings.push(
      clearValue(draft, 'birthDate', offspring ? 'parentNotOlder' : 'offspringNotYounger', offspring ?? parents),
    );
  }
}

/**
 * Makes `drafts` satisfy the date and parentage rules without changing a stored value, and returns them with parents
 * before their offspring.
 */
export async function repairConflicts(
  { pairings, today }: ImportContext,
  drafts: readonly DraftAnimal[],
  warnings: ImportWarning[],
  monitor: ProgressMonitor,
): Promise<DraftAnimal[]> {
  repairPairings(drafts, pairings, warnings);
  await processEach(drafts, createStepMonitor(monitor, 0, 0.3), (draft) => {
    repairLifeDates(draft, today, warnings);
    repairSameParents(draft, warnings);
  });
  const sortedDrafts = breakCycles(drafts, warnings);
  const conflicts: LinkConflicts = { sex: [], birthDate: [] };
  await processEach(drafts, createStepMonitor(monitor, 0.5, 1), (child) => {
    if (child.sire) checkLink({ child, parent: child.sire, role: 'sire' }, conflicts, warnings);
    if (child.dam) checkLink({ child, parent: child.dam, role: 'dam' }, conflicts, warnings);
  });
  repairSexes(conflicts.sex, warnings);
  repairBirthDates(conflicts.birthDate, warnings);
  return sortedDrafts;
}
