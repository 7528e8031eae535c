import type { TaggedAnimalSummary } from '../animals/animal';
import type { AnimalFilter } from '../animals/animal-filter';
import type { CustomValues } from '../custom-fields/custom-field';

const MAX_REPORT_ANIMAL_COUNT = 5000;
/** A longer report has no thumbnails, whose data the print WebView must hold in memory. */
export const MAX_THUMBNAIL_COUNT = 300;
/** Longer text is truncated, so that every row fits one page. */
export const MAX_REPORT_NOTE_LENGTH = 600;

export const PRIVATE_COLUMNS = ['price', 'tags', 'buyerNote', 'notes'] as const;
export type PrivateColumn = (typeof PRIVATE_COLUMNS)[number];

export type ReportFailure =
  { readonly code: 'reportEmpty' } | { readonly code: 'reportTooLarge'; readonly limit: number };

export interface ReportRequest {
  readonly filter: AnimalFilter;
  /** Those that the keeper switched on for this export. */
  readonly privateColumns: readonly PrivateColumn[];
}

export type ReportCounts = Readonly<
  Record<'total' | 'male' | 'female' | 'living' | 'available' | 'reserved' | 'sold', number>
>;

/** What a report prints beyond an `AnimalSummary`. */
export interface ReportDetails {
  readonly sireName: string | null;
  readonly damName: string | null;
  readonly notes: string | null;
  readonly priceMinor: number | null;
  readonly currency: string | null;
  readonly buyerNote: string | null;
}

export interface ReportAnimal extends TaggedAnimalSummary, ReportDetails {
  readonly customValues: CustomValues;
  readonly photoDataUri?: string;
}

export function findReportFailure(animalCount: number): ReportFailure | null {
  if (animalCount === 0) return { code: 'reportEmpty' };
  return animalCount > MAX_REPORT_ANIMAL_COUNT ? { code: 'reportTooLarge', limit: MAX_REPORT_ANIMAL_COUNT } : null;
}

export function isSaleList({ saleStatuses }: AnimalFilter): boolean {
  return saleStatuses?.length === 1 && saleStatuses[0] === 'available';
}
