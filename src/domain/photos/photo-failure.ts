export type PhotoFailure = { readonly code: 'unreadablePhoto' | 'cameraDenied' | 'libraryDenied' };
