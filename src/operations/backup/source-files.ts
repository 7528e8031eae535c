import type { SourceFile } from '../../formats/backup/write-archive';
import type { FileStore, StoragePath } from '../../services/file-store';
import { getPhotoDirectory, getThumbnailDirectory } from '../photos/photo-paths';

/** An entry's name is the path of its file relative to the data directory. */
export async function describeSourceFile(
  fileStore: FileStore,
  dataDirectory: StoragePath,
  path: StoragePath,
): Promise<SourceFile> {
  return { entryName: path.slice(dataDirectory.length + 1), path, byteCount: await fileStore.getFileSize(path) };
}

/** Lists the stored photos, thumbnails and logo whose file name satisfies `isIncluded`. */
export async function listImageFiles(
  fileStore: FileStore,
  dataDirectory: StoragePath,
  isIncluded: (fileName: string) => boolean,
): Promise<SourceFile[]> {
  const files: SourceFile[] = [];
  for (const directory of [getPhotoDirectory(dataDirectory), getThumbnailDirectory(dataDirectory)]) {
    const fileNames = await fileStore.listDirectory(directory);
    for (const fileName of fileNames.filter(isIncluded)) {
      files.push(await describeSourceFile(fileStore, dataDirectory, `${directory}/${fileName}`));
    }
  }
  return files;
}

/** Counts the `fileNames` that have no full-size file. */
export async function countMissingPhotos(
  fileStore: FileStore,
  dataDirectory: StoragePath,
  fileNames: readonly string[],
): Promise<number> {
  const storedNames = new Set(await fileStore.listDirectory(getPhotoDirectory(dataDirectory)));
  return fileNames.filter((fileName) => !storedNames.has(fileName)).length;
}
