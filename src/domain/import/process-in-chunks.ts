import { type ProgressMonitor, reportProgress } from '../progress';

const CHUNK_SIZE = 1000;

/** Reports progress, and so allows cancellation, after each chunk of `items`. */
export async function processInChunks<Item>(
  items: readonly Item[],
  monitor: ProgressMonitor,
  processChunk: (chunk: Item[]) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    await processChunk(items.slice(startIndex, startIndex + CHUNK_SIZE));
    await reportProgress(monitor, Math.min((startIndex + CHUNK_SIZE) / items.length, 1));
  }
}

export function processEach<Item>(
  items: readonly Item[],
  monitor: ProgressMonitor,
  processItem: (item: Item) => void,
): Promise<void> {
  return processInChunks(items, monitor, (chunk) => chunk.forEach((item) => processItem(item)));
}
