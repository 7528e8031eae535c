import { updateTree } from '../../database/tree-queries';
import type { TreeFields } from '../../domain/trees/tree';
import { parseTreeFields } from '../../domain/trees/tree-input';
import type { Services } from '../../services/services';

/** A changed default species applies to new animals only. */
export async function editTree(services: Services, treeId: string, input: TreeFields): Promise<void> {
  const fields = parseTreeFields(input);
  await services.database.runTransaction((transaction) => updateTree(transaction, treeId, fields));
}
