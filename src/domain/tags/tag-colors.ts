/** The colours that the keeper chooses from. A tag stores the value, which is the same in light and dark mode. */
export const TAG_COLORS = [
  { name: 'green', value: '#3C8D66' },
  { name: 'gold', value: '#C9921B' },
  { name: 'blue', value: '#4A84B8' },
  { name: 'purple', value: '#8A6FB0' },
  { name: 'red', value: '#C9503F' },
  { name: 'teal', value: '#2E9499' },
  { name: 'orange', value: '#D9772E' },
  { name: 'pink', value: '#CB6892' },
  { name: 'brown', value: '#94704F' },
  { name: 'grey', value: '#7C857E' },
] as const;

/** Returns the first colour that none of `tags` has. Once all are taken, they repeat in order. */
export function suggestTagColor(tags: readonly { readonly color: string }[]): string {
  const unusedColor = TAG_COLORS.find(({ value }) => tags.every((tag) => tag.color !== value));
  return (unusedColor ?? TAG_COLORS[tags.length % TAG_COLORS.length] ?? TAG_COLORS[0]).value;
}
