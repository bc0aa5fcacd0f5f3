import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from '@/api/api-context';
import { readData } from '@/api/client';
import type { Schemas } from '@/api/schemas';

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

export function useStoreJob(): (job: UploadJob) => void {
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
