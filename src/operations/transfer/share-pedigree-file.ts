import { selectPedigreeIds } from '../../database/ancestor-queries';
import { PEDIGREE_COLUMNS } from '../../domain/import/own-format';
import type { ProgressMonitor } from '../../domain/progress';
import type { Services } from '../../services/services';
import { type AnimalDetail, readAnimalDetail } from '../animals/get-animal-detail';
import { buildRows } from './build-rows';
import { shareRows } from './share-rows';

export interface PedigreeFileContents {
  readonly animal: AnimalDetail;
  /** The animal, then each of its ancestors once. */
  readonly animalIds: readonly string[];
}

export function getPedigreeFileContents(services: Services, animalId: string): Promise<PedigreeFileContents> {
  return services.database.runQuery(async (session) => ({
    animal: await readAnimalDetail(session, animalId),
    animalIds: await selectPedigreeIds(session, animalId),
  }));
}

/** Shares `animalId` and all its ancestors, with only the fields that a certificate prints. */
export async function sharePedigreeFile(services: Services, monitor: ProgressMonitor, animalId: string): Promise<void> {
  const { animal, animalIds } = await getPedigreeFileContents(services, animalId);
  const rows = await buildRows(services, monitor, {
    animalIds,
    species: [animal.species],
    columns: PEDIGREE_COLUMNS,
    includesField: (field) => field.showOnCertificate,
    // For the buyer, every ancestor is "Not mine".
    transformRecord: (record) => ({
      ...record,
      animal: { ...record.animal, isExternal: record.animal.id !== animalId },
    }),
  });
  await shareRows(services, rows, animal.name, 'csv');
}
