import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { hasStatus, isTransientError } from './errors';

const MAXIMUM_RETRY_COUNT = 2;

export function createQueryClient(onPaymentRequired: () => void): QueryClient {
  function handleError(error: unknown): void {
    if (hasStatus(error, 402)) onPaymentRequired();
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: {
        retry: (failureCount, error) =>
          failureCount < MAXIMUM_RETRY_COUNT && isTransientError(error),
      },
      // An offline mutation fails at once instead of waiting unseen for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}
