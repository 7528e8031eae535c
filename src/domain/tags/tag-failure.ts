export interface TagFailure {
  readonly code: 'duplicateTagName';
}
