export interface MergeFailure {
  readonly code: 'mergeIncompatible' | 'mergeAncestor' | 'mergeMates';
  readonly firstName: string;
  readonly secondName: string;
}
