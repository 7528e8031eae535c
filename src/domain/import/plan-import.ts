import type { CustomField } from '../custom-fields/custom-field';
import { FailureError } from '../failures/failure';
import { createStepMonitor, type ProgressMonitor } from '../progress';
import type { Species } from '../species/species';
import { applyStoredValues, type ImportMatch } from './apply-stored-values';
import { hasIdentityColumn, skipUnmappedRows } from './column-mapping';
import type { DraftAnimal } from './draft-animal';
import { flagDuplicates } from './flag-duplicates';
import type { ImportContext } from './import-context';
import { type ImportWarning, WARNING_CODES } from './import-warning';
import { matchStoredAnimals } from './match-stored-animals';
import { readRows } from './read-rows';
import { repairConflicts } from './repair-conflicts';
import { resolveParents } from './resolve-parents';
import type { SheetRow } from './table';

/** What an import writes, which is also what its preview shows. */
export interface ImportPlan {
  /** Parents come before their offspring. */
  readonly newAnimals: readonly DraftAnimal[];
  readonly matches: readonly ImportMatch[];
  readonly newSpecies: readonly Species[];
  readonly newFields: readonly CustomField[];
  readonly warnings: readonly ImportWarning[];
  readonly skippedRows: readonly SheetRow[];
}

function compareWarnings(first: ImportWarning, second: ImportWarning): number {
  const codeOrder = WARNING_CODES.indexOf(first.code) - WARNING_CODES.indexOf(second.code);
  return codeOrder || (first.animal.rowNumber ?? 0) - (second.animal.rowNumber ?? 0);
}

/** Omits a parent without a row if no animal is linked to it any longer. */
function listNewAnimals(drafts: readonly DraftAnimal[]): DraftAnimal[] {
  const parents = new Set(drafts.flatMap(({ sire, dam }) => [sire, dam]));
  return drafts.filter((draft) => !draft.stored && (draft.rowNumber !== null || parents.has(draft)));
}

export async function planImport(fullContext: ImportContext, monitor: ProgressMonitor): Promise<ImportPlan> {
  const context = { ...fullContext, table: skipUnmappedRows(fullContext.table, fullContext.mapping) };
  if (!hasIdentityColumn(context.mapping)) throw new FailureError({ code: 'importNoNameColumn' });
  if (context.table.rows.length === 0) throw new FailureError({ code: 'importNoRows' });
  const warnings: ImportWarning[] = [];
  const monitorStep = (start: number, end: number): ProgressMonitor => createStepMonitor(monitor, start, end);

  const { drafts, newSpecies, newFields } = await readRows(context, warnings, monitorStep(0, 0.5));
  flagDuplicates(context.table, drafts, warnings);
  const parentDrafts = await resolveParents(context, drafts, warnings, monitorStep(0.5, 0.65));
  const fileDrafts = await matchStoredAnimals(context, [...drafts, ...parentDrafts], warnings, monitorStep(0.65, 0.75));
  const { allDrafts, matches } = await applyStoredValues(context, fileDrafts, monitorStep(0.75, 0.85));
  const sortedDrafts = await repairConflicts(context, allDrafts, warnings, monitorStep(0.85, 1));

  return {
    newAnimals: listNewAnimals(sortedDrafts),
    matches,
    newSpecies,
    newFields: [...newFields].sort((first, second) => first.sortOrder - second.sortOrder),
    warnings: warnings.sort(compareWarnings),
    skippedRows: context.table.skippedRows,
  };
}
