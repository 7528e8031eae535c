export interface SpeciesFailure {
  readonly code: 'duplicateSpeciesName' | 'speciesInUse';
}
