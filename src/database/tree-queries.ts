import { and, asc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Tree, TreeFields, TreeSummary } from '../domain/trees/tree';
import type { DatabaseSession } from '../services/database';
import { animals, species, trees } from './schema';

/** Returns all trees, oldest first. */
export function selectTreeSummaries(session: DatabaseSession): Promise<TreeSummary[]> {
  const isInTree = eq(animals.treeId, trees.id);
  return session
    .select({
      ...getTableColumns(trees),
      speciesKey: species.builtInKey,
      animalCount: session.$count(animals, isInTree),
      livingCount: session.$count(animals, and(isInTree, eq(animals.isDeceased, false))),
    })
    .from(trees)
    .innerJoin(species, eq(species.id, trees.defaultSpeciesId))
    .orderBy(asc(trees.createdAt), sql`${trees}.rowid`)
    .all();
}

export function selectTree(session: DatabaseSession, treeId: string): Promise<Tree | undefined> {
  return session.select().from(trees).where(eq(trees.id, treeId)).get();
}

export async function insertTree(transaction: DatabaseSession, tree: Tree): Promise<void> {
  await transaction.insert(trees).values(tree);
}

export async function updateTree(
  transaction: DatabaseSession,
  treeId: string,
  changes: Partial<TreeFields>,
): Promise<void> {
  await transaction.update(trees).set(changes).where(eq(trees.id, treeId));
}

/** Foreign keys delete the tree's animals, plans and litters. */
export async function deleteTreeRow(transaction: DatabaseSession, treeId: string): Promise<void> {
  await transaction.delete(trees).where(eq(trees.id, treeId));
}
