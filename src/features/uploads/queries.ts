import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useApi } from '@/api/api-context';
import { readData } from '@/api/client';
import { ApiError, ConnectionError } from '@/api/errors';
import type { Schemas } from '@/api/schemas';
import { useSession } from '@/api/session';
import type { PickedFile } from '@/services/file-picker';
import { useServices } from '@/services/services-context';

const JOB_POLL_INTERVAL_MS = 700;
const LIST_POLL_INTERVAL_MS = 3000;
const LIST_KEY = ['uploads', 'list'];

export type UploadJob = Schemas['UploadJob'];

function isPending({ state }: UploadJob): boolean {
  return state === 'queued' || state === 'processing';
}

function getJobKey(jobId: string): string[] {
  return ['uploads', 'job', jobId];
}

function useStoreJob(): (job: UploadJob) => void {
  const queryClient = useQueryClient();
  return (job) => {
    queryClient.setQueryData(getJobKey(job.id), job);
    void queryClient.invalidateQueries({ queryKey: LIST_KEY });
  };
}

/** The jobs that are queued, processing or failed. */
export function useUnfinishedJobs(): UseQueryResult<UploadJob[]> {
  const api = useApi();
  return useQuery({
    queryKey: LIST_KEY,
    queryFn: async () => (await readData(api.GET('/uploads'))).jobs,
    refetchInterval: ({ state }) => state.data?.some(isPending) && LIST_POLL_INTERVAL_MS,
  });
}

export function useUploadJob(jobId: string): UseQueryResult<UploadJob> {
  const api = useApi();
  return useQuery({
    queryKey: getJobKey(jobId),
    queryFn: () => readData(api.GET('/uploads/{id}', { params: { path: { id: jobId } } })),
    refetchInterval: ({ state }) => state.data && isPending(state.data) && JOB_POLL_INTERVAL_MS,
  });
}

export function useRetryJob(): UseMutationResult<UploadJob, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => readData(api.POST('/uploads/{id}/retry', { params: { path: { id } } })),
    onSuccess: useStoreJob(),
  });
}

export function useDeleteJob(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => api.DELETE('/uploads/{id}', { params: { path: { id } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LIST_KEY }),
  });
}

function parseUploadResponse({ status, body }: { status: number; body: string }): UploadJob {
  if (status === 200) return JSON.parse(body) as UploadJob;
  // A proxy can refuse a large body with a page of its own instead of JSON.
  if (status === 413) throw new ApiError(status, 'too_large', 'Uploads can be up to 20 MB.');
  const { code, message } = JSON.parse(body) as Schemas['Error'];
  throw new ApiError(status, code, message);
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
