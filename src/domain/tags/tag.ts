export interface Tag {
  readonly id: string;
  readonly name: string;
  /** `#RRGGBB`. */
  readonly color: string;
}
