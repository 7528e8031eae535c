/** The rows of one page of a list. */
export interface PageRange {
  readonly offset: number;
  readonly limit: number;
}
