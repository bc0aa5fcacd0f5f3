import type { Schemas } from '@/api/schemas';
import type { StoredFile } from '@/services/document-files';

export type FileKind = Schemas['LibraryFileKind'];
export type RemoteFile = Schemas['LibraryFile'];

export interface FileKey {
  documentId: string;
  kind: FileKind;
}

/** A file's name holds its version and full size, so the directory is the only download state. */
export interface DownloadedFile extends FileKey, RemoteFile {
  name: string;
  receivedBytes: number;
}

const FILE_NAME_PATTERN = /^([a-z0-9-]+)\.(\w+)\.(\d+)\.(json|pdf)$/;

export function formatFileName(
  { documentId, kind }: FileKey,
  { version, sizeBytes }: RemoteFile,
): string {
  return `${documentId}.${version}.${sizeBytes}.${kind === 'pdf' ? 'pdf' : 'json'}`;
}

export function parseStoredFiles(storedFiles: StoredFile[]): DownloadedFile[] {
  return storedFiles.flatMap(({ name, sizeBytes: receivedBytes }) => {
    const [, documentId, version, sizeBytes, extension] = FILE_NAME_PATTERN.exec(name) ?? [];
    if (!documentId || !version) return [];
    const kind = extension === 'pdf' ? 'pdf' : 'text';
    return [{ name, documentId, kind, version, sizeBytes: Number(sizeBytes), receivedBytes }];
  });
}

export function filterFiles(
  files: DownloadedFile[],
  { documentId, kind }: FileKey,
): DownloadedFile[] {
  return files.filter((file) => file.documentId === documentId && file.kind === kind);
}

export function findCompleteFile(
  files: DownloadedFile[],
  key: FileKey,
): DownloadedFile | undefined {
  return filterFiles(files, key).find(
    ({ receivedBytes, sizeBytes }) => receivedBytes === sizeBytes,
  );
}

export interface DownloadStatus {
  state: 'unavailable' | 'available' | 'downloading' | 'paused' | 'complete' | 'outdated';
  receivedBytes: number;
  sizeBytes: number;
}

/** `transferredBytes` is defined while a download runs. `remoteFile` is undefined offline. */
export function computeDownloadStatus(
  files: DownloadedFile[],
  key: FileKey,
  remoteFile: RemoteFile | undefined,
  transferredBytes: number | undefined,
): DownloadStatus {
  if (remoteFile && transferredBytes !== undefined) {
    return {
      state: 'downloading',
      receivedBytes: transferredBytes,
      sizeBytes: remoteFile.sizeBytes,
    };
  }
  const completeFile = findCompleteFile(files, key);
  const currentFile = remoteFile
    ? filterFiles(files, key).find(({ version }) => version === remoteFile.version)
    : (completeFile ?? filterFiles(files, key)[0]);
  if (currentFile) {
    const { receivedBytes, sizeBytes } = currentFile;
    return { state: receivedBytes === sizeBytes ? 'complete' : 'paused', receivedBytes, sizeBytes };
  }
  if (!remoteFile) return { state: 'unavailable', receivedBytes: 0, sizeBytes: 0 };
  return {
    state: completeFile ? 'outdated' : 'available',
    receivedBytes: 0,
    sizeBytes: remoteFile.sizeBytes,
  };
}
