import { appendToGroup } from './group-by-key';

/**
 * Returns few vertices that together touch every edge. Taking the neighbour of a leaf is always optimal, so the result
 * is a minimum unless a step finds no leaf; that step takes the vertex that had the most edges. Of a lone edge, the
 * second vertex is taken.
 */
export function findVertexCover<Vertex>(edges: readonly (readonly [Vertex, Vertex])[]): Set<Vertex> {
  const neighbours = new Map<Vertex, Vertex[]>();
  for (const [first, second] of edges) {
    appendToGroup(neighbours, first, second);
    appendToGroup(neighbours, second, first);
  }
  const uncoveredNeighbours = new Map([...neighbours].map(([vertex, adjacent]) => [vertex, new Set(adjacent)]));
  const leaves = new Set([...neighbours.keys()].filter((vertex) => uncoveredNeighbours.get(vertex)?.size === 1));
  const cover = new Set<Vertex>();

  function takeVertex(vertex: Vertex): void {
    for (const neighbour of uncoveredNeighbours.get(vertex) ?? []) {
      cover.add(vertex);
      const remaining = uncoveredNeighbours.get(neighbour);
      remaining?.delete(vertex);
      if (remaining?.size === 1) leaves.add(neighbour);
    }
    uncoveredNeighbours.delete(vertex);
  }

  const byDescendingDegree = [...neighbours].sort(([, first], [, second]) => second.length - first.length);
  for (const [vertex] of byDescendingDegree) {
    // Iterating a Set also visits the leaves that `takeVertex` adds.
    for (const leaf of leaves) uncoveredNeighbours.get(leaf)?.forEach(takeVertex);
    leaves.clear();
    takeVertex(vertex);
  }
  for (const vertex of cover) if (neighbours.get(vertex)?.every((other) => cover.has(other))) cover.delete(vertex);
  return cover;
}
