export type ImportFailure =
  | { readonly code: 'importNotUtf8' | 'importUnreadableWorkbook' | 'importNoRows' | 'importNoNameColumn' }
  | { readonly code: 'importFileTooLarge' | 'importWorkbookTooLarge'; readonly maxMegabytes: number }
  | { readonly code: 'importTooManyRows' | 'importTooManyWorkbookRows'; readonly maxRowCount: number }
  | { readonly code: 'importTooManyColumns'; readonly maxColumnCount: number }
  | { readonly code: 'importTooManyNames'; readonly maxNameCount: number }
  | { readonly code: 'importUnclosedQuote' | 'importNotesTooLong'; readonly rowNumber: number };
