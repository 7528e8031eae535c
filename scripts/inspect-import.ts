// Runs the app's import on a file in a temporary database, and prints what was stored as JSON.
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import type { Animal } from '../src/domain/animals/animal';
import { FailureError } from '../src/domain/failures/failure';
import { computeInbreedingCoefficients } from '../src/domain/genetics/inbreeding';
import { proposeSheet } from '../src/domain/import/table';
import { UNMONITORED } from '../src/domain/progress';
import { sortByName } from '../src/domain/text/search-key';
import { describeFailure } from '../src/i18n/describe-failure';
import { describeQuestion, describeSkippedRow, describeWarning } from '../src/i18n/import-text';
import { importAnimals } from '../src/operations/import/import-animals';
import { createTestCollection } from '../test/builders';
import { createTestLocalizer, pickFile, proposeImport, readTreeAnimals } from '../test/import-file';
import { disposeTestServices, type TestServices } from '../test/services/create-test-services';

interface AnimalReport {
  readonly name: string;
  readonly sex: string | null;
  readonly birthDate: string | null;
  readonly sireName: string | null;
  readonly damName: string | null;
  readonly coi: number | null;
}

interface ImportReport {
  readonly animals: readonly AnimalReport[];
  readonly warnings: readonly string[];
  readonly questions: readonly string[];
}

/** `coi` is null unless both parents are known, because the 0 that the formula gives otherwise says nothing. */
function reportAnimals(animals: readonly Animal[]): AnimalReport[] {
  const namesById = new Map<string | null, string>(animals.map(({ id, name }) => [id, name]));
  const coefficients = computeInbreedingCoefficients(animals);
  const reports = animals.map(({ id, name, sex, birthDate, sireId, damId }) => ({
    name,
    sex: sex === 'unknown' ? null : sex,
    birthDate,
    sireName: namesById.get(sireId) ?? null,
    damName: namesById.get(damId) ?? null,
    // The last digits depend on the order of summation, and so on the generated ids.
    coi: sireId && damId ? Number(coefficients.get(id)?.toFixed(13)) : null,
  }));
  reports.sort((first, second) => (JSON.stringify(first) < JSON.stringify(second) ? -1 : 1));
  return sortByName(reports, ({ name }) => name);
}

async function inspectImport(services: TestServices, filePath: string): Promise<ImportReport> {
  const localizer = await createTestLocalizer(services);
  const { sheets } = await pickFile(services, { fileName: basename(filePath), contents: readFileSync(filePath) });
  const sheet = proposeSheet(sheets);
  if (!sheet) {
    const sheetNames = sheets.map(({ name }) => name).join(', ');
    return { animals: [], warnings: [], questions: [`${localizer.t('importing.question.sheet')} (${sheetNames})`] };
  }
  const { request, questions } = await proposeImport(services, sheet);
  const { treeId, warnings, skippedRows } = await importAnimals(services, UNMONITORED, request);
  return {
    animals: reportAnimals(await readTreeAnimals(services, treeId)),
    warnings: [
      ...warnings
        .map((warning) => describeWarning(localizer, warning))
        .map(({ title, message }) => `${title}: ${message}`),
      ...skippedRows.map((row) => describeSkippedRow(localizer, row)),
    ],
    questions: questions
      .filter(({ kind }) => kind !== 'species')
      .map((question) => describeQuestion(localizer, question)),
  };
}

async function printReport(fileArgument: string | undefined): Promise<void> {
  const { services } = await createTestCollection();
  services.clock.setCurrentTime(new Date());
  try {
    if (!fileArgument) throw new Error('Usage: npm run -s inspect-import -- FILE');
    // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
    const report = await inspectImport(services, resolve(process.env.INIT_CWD ?? '', fileArgument));
    console.log(JSON.stringify(report, null, 2));
  } catch (error) {
    const localizer = await createTestLocalizer(services);
    console.error(error instanceof FailureError ? describeFailure(localizer, error.failure) : String(error));
    process.exitCode = 1;
  }
}

void printReport(process.argv[2]).finally(disposeTestServices);
