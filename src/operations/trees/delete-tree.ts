import { selectTreePhotoFileNames } from '../../database/photo-queries';
import { selectSettings, updateSettings } from '../../database/settings-queries';
import { deleteTreeRow, selectTreeSummaries } from '../../database/tree-queries';
import type { Services } from '../../services/services';
import { deletePhotoFiles } from '../photos/delete-photo-files';

/** Deletes a tree with its records and photo files. If it was active, the oldest remaining tree becomes active. */
export async function deleteTree(services: Services, treeId: string): Promise<void> {
  const photoFileNames = await services.database.runTransaction(async (transaction) => {
    const fileNames = await selectTreePhotoFileNames(transaction, treeId);
    const { activeTreeId } = await selectSettings(transaction);
    await deleteTreeRow(transaction, treeId);
    if (activeTreeId === treeId) {
      const [oldestTree] = await selectTreeSummaries(transaction);
      await updateSettings(transaction, { activeTreeId: oldestTree?.id ?? null });
    }
    return fileNames;
  });
  await deletePhotoFiles(services, photoFileNames);
}
