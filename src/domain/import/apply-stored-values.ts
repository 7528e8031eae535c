import { ID_FIELD_BY_PARENT_ROLE, PARENT_ROLES } from '../animals/animal';
import type { CustomField } from '../custom-fields/custom-field';
import type { ProgressMonitor } from '../progress';
import { toPriceText } from '../sales/price';
import type { ColumnTarget } from './column-headers';
import { createBlankDraft, type DraftAnimal, type DraftSale, type StoredAnimal } from './draft-animal';
import type { ImportContext } from './import-context';
import { processEach } from './process-in-chunks';

/** A field for which the tree and the file have different values. The tree's value is kept. */
export interface Difference {
  readonly target: ColumnTarget;
  readonly customField?: CustomField;
  readonly storedText: string;
  readonly fileText: string;
}

export interface ImportMatch {
  readonly draft: DraftAnimal;
  readonly differences: readonly Difference[];
}

type Comparison = Omit<Difference, 'storedText' | 'fileText'> &
  Partial<Record<'storedText' | 'fileText', string | null>>;

const NULLABLE_FIELDS = ['breed', 'color', 'birthDate', 'deathDate', 'registrationNo'] as const;

function describePrice(sale: DraftSale | null): string | null {
  return sale?.priceMinor == null ? null : `${toPriceText(sale.priceMinor, sale.currency)} ${sale.currency}`;
}

function compareFields(draft: DraftAnimal, stored: StoredAnimal, customFields: readonly CustomField[]): Difference[] {
  const comparisons: Comparison[] = [
    { target: 'name', storedText: stored.name, fileText: draft.identifiers.name && draft.name },
    ...NULLABLE_FIELDS.map((target) => ({ target, storedText: stored[target], fileText: draft[target] })),
    { target: 'saleStatus', storedText: stored.sale?.status, fileText: draft.sale?.status },
    { target: 'price', storedText: describePrice(stored.sale), fileText: describePrice(draft.sale) },
    { target: 'saleDate', storedText: stored.sale?.saleDate, fileText: draft.sale?.saleDate },
    { target: 'buyerNote', storedText: stored.sale?.buyerNote, fileText: draft.sale?.buyerNote },
  ];
  if (stored.sex !== 'unknown' && draft.sex !== 'unknown') {
    comparisons.push({ target: 'sex', storedText: stored.sex, fileText: draft.sex });
  }
  if (draft.notes && !stored.notes?.includes(draft.notes)) {
    comparisons.push({ target: 'notes', storedText: stored.notes, fileText: draft.notes });
  }
  for (const [fieldId, fileText] of Object.entries(draft.customValues)) {
    const customField = customFields.find(({ id }) => id === fieldId);
    comparisons.push({ target: 'custom', customField, storedText: stored.customValues[fieldId], fileText });
  }
  return comparisons.filter((comparison): comparison is Difference => {
    const { storedText, fileText } = comparison;
    return storedText != null && fileText != null && storedText !== fileText;
  });
}

/** Returns null if `sale` adds nothing to `storedSale`. */
function fillSale(storedSale: DraftSale | null, sale: DraftSale | null): DraftSale | null {
  if (!storedSale || !sale) return sale;
  const { priceMinor, currency } = storedSale.priceMinor === null && sale.priceMinor !== null ? sale : storedSale;
  const buyerNote = storedSale.buyerNote ?? sale.buyerNote;
  const saleDate = storedSale.saleDate ?? sale.saleDate;
  const isUnchanged =
    priceMinor === storedSale.priceMinor && buyerNote === storedSale.buyerNote && saleDate === storedSale.saleDate;
  return isUnchanged ? null : { status: storedSale.status, priceMinor, currency, buyerNote, saleDate };
}

/** Afterwards `draft` has the file's values only where `stored` has none, and only the custom values to add. */
function applyFields(draft: DraftAnimal, stored: StoredAnimal): void {
  draft.name = stored.name;
  draft.sex = stored.sex === 'unknown' ? draft.sex : stored.sex;
  for (const field of NULLABLE_FIELDS) draft[field] = stored[field] ?? draft[field];
  draft.notes = stored.notes ?? draft.notes;
  draft.isDeceased ||= stored.isDeceased;
  draft.isExternal = stored.isExternal;
  draft.sale = fillSale(stored.sale, draft.sale);
  draft.customValues = Object.fromEntries(
    Object.entries(draft.customValues).filter(([fieldId]) => !(fieldId in stored.customValues)),
  );
}

function applyParents(
  draft: DraftAnimal,
  stored: StoredAnimal,
  draftsByStoredId: Map<string | null, DraftAnimal>,
): Difference[] {
  return PARENT_ROLES.flatMap((role) => {
    const fileParent = draft[role];
    const storedParent = draftsByStoredId.get(stored[ID_FIELD_BY_PARENT_ROLE[role]]);
    draft[role] = storedParent ?? fileParent;
    if (!fileParent || !storedParent?.stored || fileParent === storedParent) return [];
    return [{ target: role, storedText: storedParent.stored.name, fileText: fileParent.name }];
  });
}

/**
 * Joins `fileDrafts` with the destination tree, whose values take precedence. Returns a draft for each animal that the
 * tree will hold, so that the parentage rules can be checked across both.
 */
export async function applyStoredValues(
  { storedAnimals, customFields }: ImportContext,
  fileDrafts: readonly DraftAnimal[],
  monitor: ProgressMonitor,
): Promise<{ allDrafts: DraftAnimal[]; matches: ImportMatch[] }> {
  const draftsByStoredId = new Map<string | null, DraftAnimal>();
  for (const draft of fileDrafts) if (draft.stored) draftsByStoredId.set(draft.stored.id, draft);
  const allDrafts = [...fileDrafts];
  for (const stored of storedAnimals.filter(({ id }) => !draftsByStoredId.has(id))) {
    const draft = createBlankDraft(stored.treeId, stored.speciesId);
    draft.stored = stored;
    draftsByStoredId.set(stored.id, draft);
    allDrafts.push(draft);
  }

  const matches: ImportMatch[] = [];
  await processEach([...draftsByStoredId.values()], monitor, (draft) => {
    if (!draft.stored) return;
    const parentDifferences = applyParents(draft, draft.stored, draftsByStoredId);
    if (draft.matchReason) {
      matches.push({ draft, differences: [...compareFields(draft, draft.stored, customFields), ...parentDifferences] });
    }
    applyFields(draft, draft.stored);
  });
  return { allDrafts, matches };
}
