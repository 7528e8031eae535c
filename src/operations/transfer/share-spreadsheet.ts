import { selectMatchingIds, selectTreeSpecies } from '../../database/animal-list-queries';
import { selectTree } from '../../database/tree-queries';
import type { AnimalFilter } from '../../domain/animals/animal-filter';
import { FailureError, requireRecord } from '../../domain/failures/failure';
import { XLSX_LIMITS } from '../../domain/import/import-limits';
import { OWN_COLUMNS } from '../../domain/import/own-format';
import type { ProgressMonitor } from '../../domain/progress';
import type { Services } from '../../services/services';
import { buildRows } from './build-rows';
import { shareRows, type SpreadsheetFileType } from './share-rows';

/** Shares every field of the animals that match `filter`. */
export async function shareSpreadsheet(
  services: Services,
  monitor: ProgressMonitor,
  filter: AnimalFilter,
  fileType: SpreadsheetFileType,
): Promise<void> {
  const { tree, animalIds, species } = await services.database.runQuery(async (session) => ({
    tree: requireRecord(await selectTree(session, filter.treeId)),
    animalIds: await selectMatchingIds(session, filter),
    species: await selectTreeSpecies(session, filter.treeId),
  }));
  // The importer would refuse a larger workbook.
  if (fileType === 'xlsx' && animalIds.length > XLSX_LIMITS.maxRowCount)
    throw new FailureError({ code: 'tooManyAnimalsForXlsx', maxRowCount: XLSX_LIMITS.maxRowCount });

  await shareRows(
    services,
    await buildRows(services, monitor, { animalIds, species, columns: OWN_COLUMNS }),
    tree.name,
    fileType,
  );
}
