import { selectAnimalsById } from '../../database/animal-queries';
import { selectAllCustomFields, selectCustomValuesByAnimalId } from '../../database/custom-field-queries';
import { selectSalesByAnimalId } from '../../database/sale-queries';
import { selectTagsByAnimalId } from '../../database/tag-queries';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import { requireRecord } from '../../domain/failures/failure';
import {
  encodeHeaderRow,
  encodeRecordRow,
  encodeSpecies,
  type OwnColumn,
  type OwnRecord,
  type OwnSale,
} from '../../domain/import/own-format';
import { type ProgressMonitor, reportProgress } from '../../domain/progress';
import { toPriceText } from '../../domain/sales/price';
import type { Sale } from '../../domain/sales/sale';
import type { Species } from '../../domain/species/species';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

const ANIMALS_PER_BATCH = 250;

export interface RowsRequest {
  readonly animalIds: readonly string[];
  /** The species of those animals. */
  readonly species: readonly Species[];
  readonly columns: readonly OwnColumn[];
  readonly includesField?: (field: CustomField) => boolean;
  readonly transformRecord?: (record: OwnRecord) => OwnRecord;
}

function toOwnSale(sale: Sale): OwnSale {
  return { ...sale, price: sale.priceMinor === null ? null : toPriceText(sale.priceMinor, sale.currency) };
}

function getSpeciesText(species: readonly Species[], speciesId: string): string {
  return encodeSpecies(requireRecord(species.find(({ id }) => id === speciesId)));
}

async function readRecords(
  session: DatabaseSession,
  animalIds: readonly string[],
  species: readonly Species[],
  fields: readonly CustomField[],
): Promise<OwnRecord[]> {
  const animalsById = await selectAnimalsById(session, animalIds);
  const parentsById = await selectAnimalsById(
    session,
    [...animalsById.values()].flatMap(({ sireId, damId }) => [sireId, damId]),
  );
  const tagsByAnimalId = await selectTagsByAnimalId(session, animalIds);
  const salesByAnimalId = await selectSalesByAnimalId(session, animalIds);
  const valuesByAnimalId = await selectCustomValuesByAnimalId(session, animalIds);

  return animalIds.map((animalId) => {
    const animal = requireRecord(animalsById.get(animalId));
    const sale = salesByAnimalId.get(animalId);
    return {
      animal,
      species: getSpeciesText(species, animal.speciesId),
      sire: parentsById.get(animal.sireId) ?? null,
      dam: parentsById.get(animal.damId) ?? null,
      tagNames: tagsByAnimalId.get(animalId)?.map(({ name }) => name) ?? [],
      sale: sale ? toOwnSale(sale) : null,
      customValues: fields.map(({ id }) => valuesByAnimalId.get(animalId)?.[id] ?? null),
    };
  });
}

/** Returns the header row and one row for each animal, in the app's own spreadsheet format. */
export async function buildRows(
  { database }: Services,
  monitor: ProgressMonitor,
  { animalIds, species, columns, includesField, transformRecord }: RowsRequest,
): Promise<string[][]> {
  const allFields = await database.runQuery(selectAllCustomFields);
  const fields = species.flatMap(({ id }) =>
    allFields.filter((field) => field.speciesId === id && (includesField?.(field) ?? true)),
  );
  const rows = [
    encodeHeaderRow(
      columns,
      fields.map((field) => ({ ...field, species: getSpeciesText(species, field.speciesId) })),
    ),
  ];

  for (let offset = 0; offset < animalIds.length; offset += ANIMALS_PER_BATCH) {
    const batchIds = animalIds.slice(offset, offset + ANIMALS_PER_BATCH);
    const records = await database.runQuery((session) => readRecords(session, batchIds, species, fields));
    rows.push(...records.map((record) => encodeRecordRow(columns, transformRecord?.(record) ?? record)));
    await reportProgress(monitor, (offset + batchIds.length) / animalIds.length);
  }
  return rows;
}
