export type CustomFieldFailure =
  | { readonly code: 'invalidNumber' | 'invalidWeight' | 'invalidChoice' | 'invalidYesNo' }
  | { readonly code: 'duplicateFieldLabel' | 'duplicateChoice' | 'choiceRequired' }
  | { readonly code: 'tooManyChoices' | 'tooManyCertificateFields'; readonly limit: number };
