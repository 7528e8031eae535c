import { selectAllCustomFields } from '../../database/custom-field-queries';
import { selectStoredAnimals, selectTreeAnimalIds, selectTreePairings } from '../../database/import-queries';
import { selectAllSpecies } from '../../database/species-queries';
import { FailureError } from '../../domain/failures/failure';
import type { ImportDestination } from '../../domain/import/destination';
import type { StoredAnimal } from '../../domain/import/draft-animal';
import type { ImportSource } from '../../domain/import/import-context';
import { type ImportPlan, planImport } from '../../domain/import/plan-import';
import { processEach, processInChunks } from '../../domain/import/process-in-chunks';
import { createStepMonitor, type ProgressMonitor } from '../../domain/progress';
import { getDefaultCurrency } from '../../domain/sales/price';
import { MAX_NOTES_LENGTH } from '../../domain/validation/field-schemas';
import { createNoteLine } from '../../i18n/import-text';
import type { Localizer } from '../../i18n/localizer';
import { CATALOGS } from '../../i18n/translator';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getToday } from '../current-time';

export interface ImportRequest extends ImportSource, ImportDestination {
  /** Gives the language of the notes and of the "Check" tag. */
  readonly localizer: Localizer;
}

async function readStoredAnimals(
  session: DatabaseSession,
  treeId: string,
  monitor: ProgressMonitor,
): Promise<StoredAnimal[]> {
  const storedAnimals: StoredAnimal[] = [];
  await processInChunks(await selectTreeAnimalIds(session, treeId), monitor, async (animalIds) => {
    storedAnimals.push(...(await selectStoredAnimals(session, animalIds)));
  });
  return storedAnimals;
}

/** Writes each rejected value into the animal's notes and tags the animal, unless an earlier import has done so. */
function annotateAnimals({ warnings }: ImportPlan, localizer: Localizer, monitor: ProgressMonitor): Promise<void> {
  const checkTagName = localizer.t('importing.checkTag');
  return processEach(warnings, monitor, ({ animal, rejected }) => {
    const noteLine = rejected && createNoteLine(localizer, rejected);
    if (animal.stored && (!noteLine || animal.notes?.includes(noteLine))) return;
    if (noteLine) animal.notes = animal.notes ? `${animal.notes}\n${noteLine}` : noteLine;
    if (!animal.tagNames.includes(checkTagName)) animal.tagNames = [...animal.tagNames, checkTagName];
  });
}

function assertNotesFit({ newAnimals, matches }: ImportPlan): void {
  const drafts = [...newAnimals, ...matches.map(({ draft }) => draft)];
  const draft = drafts.find(({ notes }) => notes !== null && notes.length > MAX_NOTES_LENGTH);
  if (!draft) return;
  const offspring = drafts.find(({ sire, dam }) => sire === draft || dam === draft);
  throw new FailureError({ code: 'importNotesTooLong', rowNumber: draft.rowNumber ?? offspring?.rowNumber ?? 1 });
}

/** Plans the import against the records that `session` reads now. It writes nothing. */
export async function prepareImport(
  services: Services,
  session: DatabaseSession,
  request: ImportRequest,
  monitor: ProgressMonitor,
): Promise<ImportPlan> {
  const { localizer } = request;
  const treeId = request.treeId ?? '';
  const plan = await planImport(
    {
      ...request,
      treeId,
      storedAnimals: await readStoredAnimals(session, treeId, createStepMonitor(monitor, 0, 0.1)),
      pairings: await selectTreePairings(session, treeId),
      allSpecies: await selectAllSpecies(session),
      customFields: await selectAllCustomFields(session),
      today: getToday(services),
      defaultCurrency: getDefaultCurrency(localizer.deviceLocale),
      defaultName: localizer.t('importing.defaultName'),
      listSpeciesNames: (builtInKey) => Object.values(CATALOGS).map(({ speciesNames }) => speciesNames[builtInKey]),
      generateId: services.cryptography.generateUuid,
    },
    createStepMonitor(monitor, 0.1, 0.95),
  );
  await annotateAnimals(plan, localizer, createStepMonitor(monitor, 0.95, 1));
  assertNotesFit(plan);
  return plan;
}
