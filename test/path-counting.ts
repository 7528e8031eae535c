/** Wright's method by brute force: the reference for the property tests. It shares no code with the app. */

function listPaths(rows, id) {
  if (id === null) return [];
  const { sireId, damId } = rows.find((row) => row.id === id);
  const parentPaths = [...listPaths(rows, sireId), ...listPaths(rows, damId)];
  return [[id], ...parentPaths.map((path) => [id, ...path])];
}

/** Returns the contribution of each common ancestor to the COI of `id`, by ancestor id. */
export function countPathContributions(rows, id) {
  const { sireId, damId } = rows.find((row) => row.id === id);
  const pathWeights = new Map();
  for (const sirePath of listPaths(rows, sireId)) {
    for (const damPath of listPaths(rows, damId)) {
      const ancestorId = sirePath.at(-1);
      const sharedIds = sirePath.filter((pathId) => damPath.includes(pathId));
      if (damPath.at(-1) !== ancestorId || sharedIds.length > 1) continue;
      pathWeights.set(ancestorId, (pathWeights.get(ancestorId) ?? 0) + 0.5 ** (sirePath.length + damPath.length - 1));
    }
  }
  return new Map(
    [...pathWeights].map(([ancestorId, weight]) => [ancestorId, weight * (1 + countPathCoefficient(rows, ancestorId))]),
  );
}

export function countPathCoefficient(rows, id) {
  return [...countPathContributions(rows, id).values()].reduce((sum, contribution) => sum + contribution, 0);
}
