/** Receives a value from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

export function sumFileSizes(fileSizes: Map<string, number>): number {
  return [...fileSizes.values()].reduce((total, sizeBytes) => total + sizeBytes, 0);
}

/** Processes one file at a time, so that memory holds only that file. */
export async function processFiles(
  fileSizes: Map<string, number>,
  onProgress: ProgressListener,
  processFile: (path: string) => Promise<void>,
): Promise<void> {
  const totalBytes = Math.max(1, sumFileSizes(fileSizes));
  let processedBytes = 0;
  for (const [path, sizeBytes] of fileSizes) {
    // Native file handles are synchronous, so progress renders only if the loop yields to the event loop.
    await new Promise((resolve) => setTimeout(resolve));
    await processFile(path);
    processedBytes += sizeBytes;
    onProgress(processedBytes / totalBytes);
  }
}
