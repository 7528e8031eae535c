// The package declares types only for its root module, which bundles every icon.
declare module '@lucide/lab/dist/esm/icons/*' {
  const iconNode: readonly (readonly [tagName: 'path', attributes: { readonly d: string }])[];
  export default iconNode;
}
