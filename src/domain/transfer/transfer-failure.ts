export interface TransferFailure {
  readonly code: 'tooManyAnimalsForXlsx';
  readonly maxRowCount: number;
}
