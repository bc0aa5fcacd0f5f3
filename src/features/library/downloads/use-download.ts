import { useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import { useApi } from '@/api/api-context';
import { readData } from '@/api/client';
import { getErrorMessage, hasStatus } from '@/api/errors';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';

import { CATALOG_KEY, STORED_FILES_KEY, useCatalog, useDownloadedFiles } from '../queries';
import { downloadFile } from './download-file';
import {
  computeDownloadStatus,
  filterFiles,
  type DownloadStatus,
  type FileKey,
} from './stored-files';

interface Transfer {
  controller: AbortController;
  receivedBytes: number;
}

// Outside React, so that a download continues after its screen closes.
const useTransfers = create<Partial<Record<string, Transfer>>>(() => ({}));

export interface Download extends DownloadStatus {
  /** Starts, resumes or updates the download. */
  start(): void;
  pause(): void;
  remove(): void;
}

export function useDownload(key: FileKey): Download {
  const api = useApi();
  const queryClient = useQueryClient();
  const { documentFiles } = useServices();
  const files = useDownloadedFiles().data ?? [];
  const remoteFile = useCatalog().data?.find(({ id }) => id === key.documentId)?.[key.kind];
  const transferId = `${key.documentId}/${key.kind}`;
  const transfer = useTransfers((transfers) => transfers[transferId]);
  const status = computeDownloadStatus(files, key, remoteFile, transfer?.receivedBytes);

  async function runDownload(): Promise<void> {
    if (useTransfers.getState()[transferId]) return;
    if (!remoteFile) {
      showToast({ message: 'Needs connection. Check your network and try again.' });
      return;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (receivedBytes: number): void =>
      useTransfers.setState({ [transferId]: { controller, receivedBytes } });
    const fetchRange = (startOffset: number, endOffset: number): Promise<ArrayBuffer> =>
      readData(
        api.GET('/library/documents/{documentId}/files/{kind}', {
          params: { path: key, query: { version: remoteFile.version } },
          headers: { Range: `bytes=${startOffset}-${endOffset}` },
          parseAs: 'arrayBuffer',
          signal,
        }),
      );
    onProgress(status.receivedBytes);
    try {
      await downloadFile({ documentFiles, key, remoteFile, signal, fetchRange, onProgress });
    } catch (error) {
      if (!signal.aborted)
        showToast({ message: `Download paused. ${getErrorMessage(error)}`, tone: 'danger' });
      if (hasStatus(error, 409)) await queryClient.invalidateQueries({ queryKey: CATALOG_KEY });
    } finally {
      await queryClient.invalidateQueries({ queryKey: STORED_FILES_KEY });
      useTransfers.setState({ [transferId]: undefined });
    }
  }

  async function removeFiles(): Promise<void> {
    try {
      for (const { name } of filterFiles(files, key)) await documentFiles.deleteFile(name);
    } catch {
      showToast({ message: 'Could not remove the download. Try again.', tone: 'danger' });
    }
    await queryClient.invalidateQueries({ queryKey: STORED_FILES_KEY });
  }

  return {
    ...status,
    start: () => void runDownload(),
    pause: () => transfer?.controller.abort(),
    remove: () => void removeFiles(),
  };
}
