export function appendToGroup<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/** Omits the items whose key is null. Hermes has no `Map.groupBy`. */
export function groupByKey<Key, Item>(items: readonly Item[], getKey: (item: Item) => Key | null): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (key !== null) appendToGroup(groups, key, item);
  }
  return groups;
}
