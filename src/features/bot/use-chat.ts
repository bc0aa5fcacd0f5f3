import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/api-context';
import { readData } from '@/api/client';
import { hasStatus } from '@/api/errors';
import { useProAccess } from '@/features/pro';
import { useLocalValue } from '@/sync';
import { createId } from '@/utils/create-id';

import {
  chatHistory,
  MAX_EXCHANGE_COUNT,
  MAX_QUESTION_LENGTH,
  type Exchange,
} from './chat-history';

const QUOTA_QUERY_KEY = ['botQuota'];

export interface Chat {
  /** Undefined while the history loads. */
  exchanges: Exchange[] | undefined;
  /** The question that awaits its reply, or whose request failed with `error`. */
  unanswered: { question: string; error: Error | null } | undefined;
  isPending: boolean;
  /** Undefined for a Pro user, and until the server has been reached. */
  remainingCount: number | undefined;
  askQuestion(question: string): void;
  /** Opens the paywall, and asks `question` after a purchase. */
  unlockQuestion(question: string): void;
  clearHistory(): void;
}

export function useChat(): Chat {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isUnlocked, requirePro } = useProAccess('unlimitedBot');
  const [history, setHistory] = useLocalValue(chatHistory);
  const quotaQuery = useQuery({
    queryKey: QUOTA_QUERY_KEY,
    queryFn: () => readData(api.GET('/bot/quota')),
    enabled: !isUnlocked,
    staleTime: 0,
  });

  const mutation = useMutation({
    mutationFn: (question: string) => readData(api.POST('/bot', { body: { question } })),
    onSuccess({ quota, ...reply }, question) {
      queryClient.setQueryData(QUOTA_QUERY_KEY, quota);
      const exchange = { id: createId(), question, ...reply };
      setHistory([...(history ?? []), exchange].slice(-MAX_EXCHANGE_COUNT));
    },
  });

  function unlockQuestion(question: string): void {
    requirePro(() => mutation.mutate(question));
  }

  function askQuestion(text: string): void {
    mutation.mutate(text.trim().slice(0, MAX_QUESTION_LENGTH), {
      onError(error, question) {
        if (!hasStatus(error, 402)) return;
        queryClient.setQueryData(QUOTA_QUERY_KEY, { remainingCount: 0 });
        // Any 402 opens the paywall. This names the feature on it and resends after a purchase.
        if (!isUnlocked) unlockQuestion(question);
      },
    });
  }

  const isUnanswered = mutation.isPending || mutation.isError;
  return {
    exchanges: history === null ? [] : history,
    unanswered: isUnanswered ? { question: mutation.variables, error: mutation.error } : undefined,
    isPending: mutation.isPending,
    remainingCount: isUnlocked ? undefined : quotaQuery.data?.remainingCount,
    askQuestion,
    unlockQuestion,
    clearHistory() {
      mutation.reset();
      setHistory(null);
    },
  };
}
