import { type ProgressMonitor, reportProgress } from '../progress';

const CHUNK_SIZE = 1000;

/** Reports progress, and so allows cancellation, between chunks of `items`. */
export async function processInChunks<Item>(
  items: readonly Item[],
  monitor: ProgressMonitor,
  processChunk: (chunk: Item[]) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) await reportProgress(monitor, startIndex / items.length);
    await processChunk(items.slice(startIndex, startIndex + CHUNK_SIZE));
  }
}

export function processEach<Item>(
  items: readonly Item[],
  monitor: ProgressMonitor,
  processItem: (item: Item) => void,
): Promise<void> {
  return processInChunks(items, monitor, (chunk) => chunk.forEach((item) => processItem(item)));
}
