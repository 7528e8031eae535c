import type { AnimalFailure } from '../animals/animal-failure';
import type { BackupFailure } from '../backup/backup-failure';
import type { BreedingFailure } from '../breeding/breeding-failure';
import type { CustomFieldFailure } from '../custom-fields/custom-field-failure';
import type { CertificateFailure } from '../documents/certificate-failure';
import type { ReportFailure } from '../documents/report';
import type { ImportFailure } from '../import/import-failure';
import type { MergeFailure } from '../merge/merge-failure';
import type { PhotoFailure } from '../photos/photo-failure';
import type { LimitFailure } from '../premium/limits';
import type { PurchaseFailure } from '../purchases/purchase-failure';
import type { SaleFailure } from '../sales/sale-failure';
import type { SpeciesFailure } from '../species/species-failure';
import type { TagFailure } from '../tags/tag-failure';
import type { TransferFailure } from '../transfer/transfer-failure';
import type { CommonFailure } from './common-failure';

/** An expected failure. Its `code` selects a translated message, and its other properties fill that message. */
export type Failure =
  | CommonFailure
  | MergeFailure
  | TransferFailure
  | AnimalFailure
  | BackupFailure
  | BreedingFailure
  | LimitFailure
  | ImportFailure
  | CertificateFailure
  | PhotoFailure
  | PurchaseFailure
  | CustomFieldFailure
  | SpeciesFailure
  | TagFailure
  | SaleFailure
  | ReportFailure;

/** A failure that the form shows beside the input named `field`, a dot-separated path into the form's values. */
export interface FieldIssue {
  readonly field: string;
  readonly failure: Failure;
}

export class FailureError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure, options?: ErrorOptions) {
    super(`Expected failure: ${JSON.stringify(failure)}`, options);
    this.name = 'FailureError';
    this.failure = failure;
  }
}

/** Rejected input. `failure` is that of the first issue. */
export class ValidationError extends FailureError {
  readonly issues: readonly FieldIssue[];

  constructor(firstIssue: FieldIssue, ...otherIssues: FieldIssue[]) {
    super(firstIssue.failure);
    this.name = 'ValidationError';
    this.issues = [firstIssue, ...otherIssues];
  }
}

export function hasFailureCode(error: unknown, code: Failure['code']): boolean {
  return error instanceof FailureError && error.failure.code === code;
}

export function assertNoIssues([firstIssue, ...otherIssues]: readonly FieldIssue[]): void {
  if (firstIssue) throw new ValidationError(firstIssue, ...otherIssues);
}

/** Returns `record`, or throws the `recordNotFound` failure if it has been deleted. */
export function requireRecord<RecordType>(record: RecordType | null | undefined): RecordType {
  if (record === null || record === undefined) throw new FailureError({ code: 'recordNotFound' });
  return record;
}
