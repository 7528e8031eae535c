export type CertificateFailure = { readonly code: 'certificateOverflow'; readonly name: string };
