import { selectStoredAnimals, selectTreeAnimalIds } from '../src/database/import-queries';
import { requireRecord } from '../src/domain/failures/failure';
import { proposeMapping } from '../src/domain/import/column-mapping';
import type { StoredAnimal } from '../src/domain/import/draft-animal';
import { type ImportAnswers, type ImportQuestion, inspectTable } from '../src/domain/import/questions';
import { findTable, proposeSheet, type Sheet } from '../src/domain/import/table';
import { type ProgressMonitor, UNMONITORED } from '../src/domain/progress';
import { createLocalizer, type Localizer } from '../src/i18n/localizer';
import { getToday } from '../src/operations/current-time';
import { importAnimals, type ImportResult } from '../src/operations/import/import-animals';
import { type ImportFile, pickImportFile } from '../src/operations/import/pick-import-file';
import type { ImportRequest } from '../src/operations/import/prepare-import';
import { getSettings } from '../src/operations/settings/get-settings';
import { findSpeciesId } from './builders';
import type { TestServices } from './services/create-test-services';

interface FileOptions {
  readonly fileName?: string;
  readonly contents: Uint8Array | string;
}

interface RequestOptions {
  /** The default is a new tree. */
  readonly treeId?: string;
  /** The species defaults to Dog, and the values behind every other question stay unknown. */
  readonly answers?: ImportAnswers;
  readonly fieldLabels?: ImportRequest['fieldLabels'];
}

export async function createTestLocalizer(services: TestServices): Promise<Localizer> {
  return createLocalizer(await getSettings(services), services.appEnvironment.getDeviceLocale());
}

export async function pickFile(
  services: TestServices,
  { fileName = 'animals.csv', contents }: FileOptions,
): Promise<ImportFile> {
  services.documentPicker.setNextDocument(fileName, contents);
  return requireRecord(await pickImportFile(services, UNMONITORED));
}

/** Returns the request that the mapping screen proposes for `sheet`, and the questions that it shows. */
export async function proposeImport(
  services: TestServices,
  sheet: Sheet,
  { treeId, answers, fieldLabels = {} }: RequestOptions = {},
): Promise<{ request: ImportRequest; questions: ImportQuestion[] }> {
  const table = findTable(sheet);
  const mapping = proposeMapping(table);
  const { questions, settledAnswers } = inspectTable(table, mapping, getToday(services));
  const defaultAnswers: ImportAnswers = { speciesId: await findSpeciesId(services, 'dog') };
  for (const question of questions) if (question.kind === 'sexCode') defaultAnswers[question.id] = 'unknown';
  const request = {
    table,
    mapping,
    fieldLabels,
    answers: { ...defaultAnswers, ...answers, ...settledAnswers },
    separateKeys: [],
    treeId: treeId ?? null,
    newTreeName: 'Imported',
    localizer: await createTestLocalizer(services),
  };
  return { request, questions };
}

/** Runs the whole import with the proposed sheet and mapping. */
export async function importFile(
  services: TestServices,
  options: FileOptions & RequestOptions,
  monitor: ProgressMonitor = UNMONITORED,
): Promise<ImportResult & { questions: ImportQuestion[] }> {
  const { sheets } = await pickFile(services, options);
  const { request, questions } = await proposeImport(services, requireRecord(proposeSheet(sheets)), options);
  return { ...(await importAnimals(services, monitor, request)), questions };
}

/** Returns the animals of a tree with their sales and custom values. */
export function readTreeAnimals({ database }: TestServices, treeId: string): Promise<StoredAnimal[]> {
  return database.runQuery(async (session) => selectStoredAnimals(session, await selectTreeAnimalIds(session, treeId)));
}
