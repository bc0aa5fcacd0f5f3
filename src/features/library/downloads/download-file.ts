import type { DocumentFiles } from '@/services/document-files';

import {
  filterFiles,
  formatFileName,
  parseStoredFiles,
  type FileKey,
  type RemoteFile,
} from './stored-files';

/** Small enough to arrive within the request timeout on a slow connection. */
export const CHUNK_SIZE_BYTES = 256 * 1024;

interface DownloadOptions {
  documentFiles: DocumentFiles;
  key: FileKey;
  remoteFile: RemoteFile;
  signal: AbortSignal;
  /** Both offsets are inclusive, as in a Range header. */
  fetchRange(startOffset: number, endOffset: number): Promise<ArrayBuffer>;
  onProgress(receivedBytes: number): void;
}

/** Appends the missing bytes of a file. An earlier edition is deleted once the new one is whole. */
export async function downloadFile(options: DownloadOptions): Promise<void> {
  const { documentFiles, key, remoteFile, signal, fetchRange, onProgress } = options;
  const name = formatFileName(key, remoteFile);
  const existingFiles = filterFiles(parseStoredFiles(await documentFiles.listFiles()), key);
  let receivedBytes = existingFiles.find((file) => file.name === name)?.receivedBytes ?? 0;

  while (receivedBytes < remoteFile.sizeBytes) {
    const expectedBytes = Math.min(CHUNK_SIZE_BYTES, remoteFile.sizeBytes - receivedBytes);
    const chunk = await fetchRange(receivedBytes, receivedBytes + expectedBytes - 1);
    if (signal.aborted) return;
    if (chunk.byteLength !== expectedBytes) {
      throw new Error(
        `downloadFile: ${name} returned ${chunk.byteLength} bytes at offset ${receivedBytes}, expected ${expectedBytes}`,
      );
    }
    await documentFiles.appendBytes(name, new Uint8Array(chunk));
    receivedBytes += expectedBytes;
    onProgress(receivedBytes);
  }

  for (const file of existingFiles) {
    if (file.name !== name) await documentFiles.deleteFile(file.name);
  }
}
