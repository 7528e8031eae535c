export type SaleFailure = { readonly code: 'invalidPrice'; readonly currency: string; readonly example: string };
