import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { ApiError, ConnectionError, parseApiError } from '@/api/errors';
import { useSession } from '@/api/session';
import type { PickedFile } from '@/services/file-picker';
import { useServices } from '@/services/services-context';

import { type UploadJob, useStoreJob } from './queries';
import { TOO_LARGE_MESSAGE } from './rules/limits';

function parseUploadResponse({ status, body }: { status: number; body: string }): UploadJob {
  if (status === 200) return JSON.parse(body) as UploadJob;
  // A proxy can refuse a large body with a page of its own instead of JSON.
  if (status === 413) throw new ApiError(status, 'too_large', TOO_LARGE_MESSAGE);
  throw parseApiError(status, body);
}

interface Upload {
  mutation: UseMutationResult<UploadJob, Error, readonly PickedFile[]>;
  progress: number;
  cancel(): void;
}

/** An upload continues after its screen closes; only `cancel` stops it. */
export function useUpload(): Upload {
  const { apiUrl, filePicker } = useServices();
  const { session, end: endSession } = useSession();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);
  const mutation = useMutation({
    async mutationFn(files: readonly PickedFile[]) {
      controllerRef.current = new AbortController();
      setProgress(0);
      const response = await filePicker
        .uploadFiles({
          url: `${apiUrl}/uploads`,
          headers: { Authorization: `Bearer ${session?.token}` },
          fieldName: 'files',
          files,
          signal: controllerRef.current.signal,
          onProgress: setProgress,
        })
        .catch((cause: unknown) => {
          throw new ConnectionError(cause);
        });
      if (response.status === 401) await endSession('expired');
      return parseUploadResponse(response);
    },
    onSuccess: useStoreJob(),
  });
  return {
    mutation,
    progress,
    cancel() {
      mutation.reset();
      controllerRef.current?.abort();
    },
  };
}
