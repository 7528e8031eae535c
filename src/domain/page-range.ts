/** The rows of one page of a list. */
export interface PageRange {
  readonly offset: number;
  readonly limit: number;
}

export const FIRST_PAGE: PageRange = { offset: 0, limit: 30 };
