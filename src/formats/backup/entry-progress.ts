import { type ProgressMonitor, reportProgress } from '../../domain/progress';

interface SizedEntry {
  readonly byteCount: number;
}

export function sumByteCounts(entries: readonly SizedEntry[]): number {
  return entries.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Processes `entries` one at a time, so that only one is in memory, and reports progress by their sizes. */
export async function processEntries<Entry extends SizedEntry>(
  entries: readonly Entry[],
  monitor: ProgressMonitor,
  processEntry: (entry: Entry) => Promise<unknown>,
): Promise<void> {
  const totalByteCount = Math.max(sumByteCounts(entries), 1);
  let processedByteCount = 0;
  for (const entry of entries) {
    await processEntry(entry);
    processedByteCount += entry.byteCount;
    await reportProgress(monitor, processedByteCount / totalByteCount);
  }
}
