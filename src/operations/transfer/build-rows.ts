import { selectAnimalsById } from '../../database/animal-queries';
import { selectAllCustomFields } from '../../database/custom-field-queries';
import { selectStoredAnimals } from '../../database/import-queries';
import { selectTagsByAnimalId } from '../../database/tag-queries';
import type { CustomField, CustomValues } from '../../domain/custom-fields/custom-field';
import { requireRecord } from '../../domain/failures/failure';
import {
  encodeDecimal,
  encodeHeaderRow,
  encodeRecordRow,
  encodeSpecies,
  type OwnColumn,
  type OwnRecord,
  type OwnSale,
} from '../../domain/import/own-format';
import { processInChunks } from '../../domain/import/process-in-chunks';
import { type ProgressMonitor, reportProgress } from '../../domain/progress';
import { toPriceText } from '../../domain/sales/price';
import type { Sale } from '../../domain/sales/sale';
import type { Species } from '../../domain/species/species';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';

export interface RowsRequest {
  readonly animalIds: readonly string[];
  /** The species of those animals. */
  readonly species: readonly Species[];
  readonly columns: readonly OwnColumn[];
  readonly includesField?: (field: CustomField) => boolean;
  readonly transformRecord?: (record: OwnRecord) => OwnRecord;
}

interface RowFormat {
  readonly species: readonly Species[];
  readonly fields: readonly CustomField[];
  /** The device's separator. With the other one, a spreadsheet program reads 12.5 as a date and 1.620 as 1620. */
  readonly decimalSeparator: string;
}

function toOwnSale(sale: Sale, decimalSeparator: string): OwnSale {
  const price = sale.priceMinor === null ? null : toPriceText(sale.priceMinor, sale.currency);
  return { ...sale, price: price && encodeDecimal(price, decimalSeparator) };
}

function listCustomValues(values: CustomValues, { fields, decimalSeparator }: RowFormat): (string | null)[] {
  return fields.map(({ id, type }) => {
    const value = values[id] ?? null;
    return value && (type === 'number' || type === 'weight') ? encodeDecimal(value, decimalSeparator) : value;
  });
}

function getSpeciesText(species: readonly Species[], speciesId: string): string {
  return encodeSpecies(requireRecord(species.find(({ id }) => id === speciesId)));
}

async function readRecords(
  session: DatabaseSession,
  animalIds: readonly string[],
  format: RowFormat,
): Promise<OwnRecord[]> {
  const animals = await selectStoredAnimals(session, animalIds);
  const parentIds = animals.flatMap(({ sireId, damId }) => [sireId, damId]);
  const parentsById = await selectAnimalsById(session, parentIds);
  const tagsByAnimalId = await selectTagsByAnimalId(session, animalIds);

  return animals.map((animal) => ({
    animal,
    species: getSpeciesText(format.species, animal.speciesId),
    sire: parentsById.get(animal.sireId) ?? null,
    dam: parentsById.get(animal.damId) ?? null,
    tagNames: tagsByAnimalId.get(animal.id)?.map(({ name }) => name) ?? [],
    sale: animal.sale && toOwnSale(animal.sale, format.decimalSeparator),
    customValues: listCustomValues(animal.customValues, format),
  }));
}

/** Returns the header row and one row for each animal, in the app's own spreadsheet format. */
export async function buildRows(
  { appEnvironment, database }: Services,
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

  const format = { species, fields, decimalSeparator: appEnvironment.getDeviceLocale().decimalSeparator };
  await processInChunks(animalIds, monitor, async (chunkIds) => {
    const records = await database.runQuery((session) => readRecords(session, chunkIds, format));
    rows.push(...records.map((record) => encodeRecordRow(columns, transformRecord?.(record) ?? record)));
  });
  await reportProgress(monitor, 1);
  return rows;
}
