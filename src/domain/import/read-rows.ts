import type { ParentRole } from '../animals/animal';
import { MAX_ANIMAL_TEXT_LENGTHS } from '../animals/animal-input';
import type { CustomField } from '../custom-fields/custom-field';
import { FailureError, ValidationError } from '../failures/failure';
import type { ProgressMonitor } from '../progress';
import type { Species } from '../species/species';
import { MAX_TAG_NAME_LENGTH } from '../tags/tag-input';
import { parseBooleanText } from '../text/boolean-text';
import { isPlaceholder, memoizeParser, toMatchKey, truncateText } from './cell-text';
import { NEUTER_STATUS_PATTERN, parseDeceasedWord, parseSexWord } from './cell-words';
import { parseDateCell } from './date-cell';
import { createBlankDraft, type DraftAnimal, type Identifiers } from './draft-animal';
import type { ImportContext } from './import-context';
import { MAX_DISTINCT_NAME_COUNT } from './import-limits';
import type { ImportWarning } from './import-warning';
import { decodeTagNames, toOwnImportKey } from './own-format';
import { processEach } from './process-in-chunks';
import { createCustomValueReader } from './read-custom-values';
import { readSale, SALE_TARGETS } from './read-sale';
import { getCell, readText, readValue, rejectCell, type RowReader } from './row-reader';
import { createSpeciesResolver } from './species-resolver';

export interface RowDrafts {
  readonly drafts: readonly DraftAnimal[];
  readonly newSpecies: readonly Species[];
  readonly newFields: readonly CustomField[];
}

/** The cells that tell apart two rows with one name and no id. */
const NAMESAKE_TARGETS = ['sex', 'birthDate', 'sire', 'dam'] as const;

/** Shortens `text` to the limit of `field`. The whole text then goes into the notes. */
function fitText(reader: RowReader, field: 'name' | 'breed' | 'color' | 'registrationNo', text: string): string {
  if (text.length <= MAX_ANIMAL_TEXT_LENGTHS[field]) return text;
  rejectCell(reader, { target: field, text }, 'valueTooLong');
  return truncateText(text, MAX_ANIMAL_TEXT_LENGTHS[field]);
}

function readIdentity(reader: RowReader): void {
  const { context, draft, warnings } = reader;
  const id = readText(reader, 'id');
  const registrationNo = readText(reader, 'registrationNo');
  draft.identifiers = { id, registrationNo, name: readText(reader, 'name') };
  // A placeholder such as NA identifies no animal, but it is still what the file calls this one.
  const name = draft.identifiers.name ?? (getCell(reader, 'name') || (id ?? registrationNo ?? getCell(reader, 'id')));
  if (name === '') warnings.push({ code: 'missingName', animal: draft });
  draft.name = fitText(reader, 'name', name || context.defaultName);
  draft.registrationNo = registrationNo && fitText(reader, 'registrationNo', registrationNo);
}

function readParentReference(reader: RowReader, role: ParentRole): Identifiers {
  const id = readText(reader, `${role}Id`);
  const registrationNo = readText(reader, `${role}RegistrationNo`);
  // An export gives each parent an id, so a name without one was typed into the file.
  const isTypedPlaceholder = reader.context.table.isOwnFormat && id === null && isPlaceholder(getCell(reader, role));
  return { id, registrationNo, name: isTypedPlaceholder ? null : readText(reader, role) };
}

/** Uses only the text of cells, so that the key does not depend on the keeper's answers. */
function createImportKey(reader: RowReader): string {
  const { id, registrationNo, name } = reader.draft.identifiers;
  if (reader.context.table.isOwnFormat && id) return toOwnImportKey(id);
  const identifier = id ?? registrationNo;
  if (identifier) return `row:${name ?? ''}|${identifier}`;
  const details = name ? NAMESAKE_TARGETS.map((target) => getCell(reader, target)) : reader.cells;
  return `row:${name ?? ''}|${details.join()}`;
}

function parseDeceased(text: string): boolean | null {
  return parseBooleanText(text) ?? parseDeceasedWord(text);
}

function readLife(reader: RowReader): void {
  const { draft, parseDate } = reader;
  // A column of death dates can say "yes" where the date is unknown.
  const death = readValue(reader, 'deathDate', (text) => parseDate(text) ?? parseDeceased(text));
  const status = readText(reader, 'status');
  const isDeceased = readValue(reader, 'isDeceased', parseDeceased) ?? (status !== null && parseDeceasedWord(status));
  draft.birthDate = readValue(reader, 'birthDate', parseDate);
  draft.deathDate = typeof death === 'string' ? death : null;
  draft.isDeceased = Boolean(death) || isDeceased === true;
}

function parseTagNames(text: string): string[] | null {
  const tagNames = decodeTagNames(text);
  return tagNames.every((tagName) => tagName.length <= MAX_TAG_NAME_LENGTH) ? tagNames : null;
}

/** No field holds the neuter status, so a sex cell that states it is added to the notes. */
function readNotes(reader: RowReader): string | null {
  const notes = readText(reader, 'notes');
  const sexCell = getCell(reader, 'sex');
  if (reader.draft.sex === 'unknown' || !NEUTER_STATUS_PATTERN.test(sexCell)) return notes;
  return notes ? `${notes}\n${sexCell}` : sexCell;
}

function readAnimalFields(reader: RowReader): void {
  const { draft, parseSex } = reader;
  readIdentity(reader);
  readLife(reader);
  // A sex code such as 0 would otherwise count as a placeholder.
  draft.sex = parseSex(getCell(reader, 'sex')) ?? readValue(reader, 'sex', parseSex) ?? 'unknown';
  draft.breed = readValue(reader, 'breed', (text) => fitText(reader, 'breed', text));
  draft.color = readValue(reader, 'color', (text) => fitText(reader, 'color', text));
  draft.isExternal = readValue(reader, 'isExternal', parseBooleanText) ?? false;
  draft.notes = readNotes(reader);
  draft.tagNames = readValue(reader, 'tags', parseTagNames) ?? [];
  draft.parentReferences = { sire: readParentReference(reader, 'sire'), dam: readParentReference(reader, 'dam') };
  draft.importKey = createImportKey(reader);
}

/** Turns each row of the table into one draft, and adds a warning for each cell that cannot be used. */
export async function readRows(
  context: ImportContext,
  warnings: ImportWarning[],
  monitor: ProgressMonitor,
): Promise<RowDrafts> {
  const { resolveSpeciesId, newSpecies } = createSpeciesResolver(context);
  const { readCustomValues, newFields } = createCustomValueReader(context);
  const { answers, mapping, today } = context;
  const columnIndexes = Object.fromEntries(mapping.map((target, columnIndex) => [target, columnIndex]));
  const parseDate = memoizeParser((cell) => parseDateCell(cell, answers.dateOrder, today));
  const parseSex = memoizeParser((cell) => answers[`sexCode:${toMatchKey(cell)}`] ?? parseSexWord(cell));
  const hasSales = SALE_TARGETS.some((target) => mapping.includes(target));
  const drafts: DraftAnimal[] = [];
  const tagNames = new Set<string>();

  await processEach(context.table.rows, monitor, ({ rowNumber, cells }) => {
    const draft = createBlankDraft(context.treeId, '');
    const reader = { context, columnIndexes, cells, draft, warnings, parseDate, parseSex };
    const speciesId = readValue(reader, 'species', resolveSpeciesId) ?? answers.speciesId;
    if (!speciesId) throw new ValidationError({ field: 'speciesId', failure: { code: 'required' } });
    draft.speciesId = speciesId;
    draft.rowNumber = rowNumber;
    readAnimalFields(reader);
    draft.sale = hasSales ? readSale(reader) : null;
    draft.customValues = readCustomValues(reader);
    drafts.push(draft);
    draft.tagNames.forEach((tagName) => tagNames.add(tagName));
    if (Math.max(newSpecies.length, tagNames.size) > MAX_DISTINCT_NAME_COUNT) {
      throw new FailureError({ code: 'importTooManyNames', maxNameCount: MAX_DISTINCT_NAME_COUNT });
    }
  });
  return { drafts, newSpecies, newFields };
}
