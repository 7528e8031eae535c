import { selectCustomFields } from '../../database/custom-field-queries';
import { type ImportRecords, upsertImportRecords } from '../../database/import-queries';
import type { Animal } from '../../domain/animals/animal';
import type { CustomField } from '../../domain/custom-fields/custom-field';
import { toCustomFieldInput } from '../../domain/custom-fields/custom-field-input';
import type { Timestamp } from '../../domain/dates/iso-date';
import { requireRecord } from '../../domain/failures/failure';
import { type DraftAnimal, listFilledTargets } from '../../domain/import/draft-animal';
import type { ImportPlan } from '../../domain/import/plan-import';
import { processInChunks } from '../../domain/import/process-in-chunks';
import type { ProgressMonitor } from '../../domain/progress';
import type { DatabaseSession } from '../../services/database';
import type { Services } from '../../services/services';
import { getTimestamp } from '../current-time';
import { canAddCertificateField, writeNewCustomField } from '../custom-fields/write-custom-field';
import { findOrWriteTag } from '../tags/write-tag';

/** What turns a draft into database records. */
interface RecordKeys {
  readonly treeId: string;
  readonly timestamp: Timestamp;
  readonly newAnimalIds: ReadonlyMap<DraftAnimal, string | undefined>;
  /** From the id that a new field has in the plan to its stored id. */
  readonly newFieldIds: ReadonlyMap<string, string>;
  readonly tagIdsByName: ReadonlyMap<string, string>;
}

async function writeNewFields(
  services: Services,
  transaction: DatabaseSession,
  fields: readonly CustomField[],
): Promise<Map<string, string>> {
  const fieldIds = new Map<string, string>();
  for (const field of fields) {
    const showOnCertificate =
      field.showOnCertificate && canAddCertificateField(await selectCustomFields(transaction, field.speciesId));
    const input = toCustomFieldInput({ ...field, showOnCertificate });
    fieldIds.set(field.id, (await writeNewCustomField(services, transaction, field.speciesId, input)).id);
  }
  return fieldIds;
}

async function writeTags(
  services: Services,
  transaction: DatabaseSession,
  drafts: readonly DraftAnimal[],
): Promise<Map<string, string>> {
  const tagIdsByName = new Map<string, string>();
  for (const tagName of new Set(drafts.flatMap(({ tagNames }) => tagNames))) {
    tagIdsByName.set(tagName, (await findOrWriteTag(services, transaction, tagName)).id);
  }
  return tagIdsByName;
}

/** Ascending ids make SQLite append to its indexes, which keeps the time per row constant in a large import. */
function generateAnimalIds({ cryptography }: Services, drafts: readonly DraftAnimal[]): RecordKeys['newAnimalIds'] {
  const ids = drafts.map(() => cryptography.generateUuid()).sort();
  return new Map(drafts.map((draft, index) => [draft, ids[index]]));
}

function getAnimalId(draft: DraftAnimal, { newAnimalIds }: RecordKeys): string {
  return draft.stored?.id ?? requireRecord(newAnimalIds.get(draft));
}

function toAnimal(draft: DraftAnimal, keys: RecordKeys): Animal {
  const { stored, sire, dam } = draft;
  return {
    id: getAnimalId(draft, keys),
    treeId: keys.treeId,
    speciesId: draft.speciesId,
    sireId: sire && getAnimalId(sire, keys),
    damId: dam && getAnimalId(dam, keys),
    name: draft.name,
    sex: draft.sex,
    breed: draft.breed,
    color: draft.color,
    birthDate: draft.birthDate,
    deathDate: draft.deathDate,
    isDeceased: draft.isDeceased,
    isExternal: draft.isExternal,
    registrationNo: draft.registrationNo,
    notes: draft.notes,
    litterId: stored?.litterId ?? null,
    primaryPhotoId: stored?.primaryPhotoId ?? null,
    importKey: stored ? stored.importKey : draft.importKey,
    createdAt: stored?.createdAt ?? keys.timestamp,
    updatedAt: keys.timestamp,
  };
}

function toRecords(drafts: readonly DraftAnimal[], keys: RecordKeys): ImportRecords {
  const records: ImportRecords = { animals: [], customValues: [], animalTags: [], sales: [] };
  for (const draft of drafts) {
    const animalId = getAnimalId(draft, keys);
    if (!draft.stored || listFilledTargets(draft).length > 0) records.animals.push(toAnimal(draft, keys));
    for (const [fieldId, value] of Object.entries(draft.customValues)) {
      records.customValues.push({ animalId, fieldId: keys.newFieldIds.get(fieldId) ?? fieldId, value });
    }
    for (const tagName of draft.tagNames) {
      records.animalTags.push({ animalId, tagId: requireRecord(keys.tagIdsByName.get(tagName)) });
    }
    const statusChangedAt = draft.stored?.sale?.statusChangedAt ?? keys.timestamp;
    if (draft.sale) records.sales.push({ ...draft.sale, animalId, statusChangedAt });
  }
  return records;
}

/** Writes the fields, tags and animals of `plan`. Its species and the tree must exist. */
export async function writeImportPlan(
  services: Services,
  transaction: DatabaseSession,
  { plan, treeId }: { plan: ImportPlan; treeId: string },
  monitor: ProgressMonitor,
): Promise<void> {
  // A stored animal can gain a new parent, so the new animals come first.
  const drafts = [...plan.newAnimals, ...plan.matches.map(({ draft }) => draft)];
  const keys: RecordKeys = {
    treeId,
    timestamp: getTimestamp(services),
    newAnimalIds: generateAnimalIds(services, plan.newAnimals),
    newFieldIds: await writeNewFields(services, transaction, plan.newFields),
    tagIdsByName: await writeTags(services, transaction, drafts),
  };
  await processInChunks(drafts, monitor, (chunk) => upsertImportRecords(transaction, toRecords(chunk, keys)));
}
