export type CommonFailure =
  | { readonly code: 'required' | 'invalidValue' | 'invalidDate' | 'incompleteDate' | 'dateInFuture' }
  | { readonly code: 'tooLong'; readonly maxLength: number }
  | { readonly code: 'outOfRange'; readonly minimum: number; readonly maximum: number }
  | { readonly code: 'cancelled' | 'recordNotFound' | 'storageFull' | 'printTimeout' | 'databaseTooNew' };
