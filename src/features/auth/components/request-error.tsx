import type { ReactElement } from 'react';

import { ConnectionError, getErrorMessage } from '@/api/errors';
import { Notice } from '@/components/notice';

interface RequestErrorProps {
  error: Error | null;
  onRetry(): void;
}

/** Offers Retry only where the same request can succeed. */
export function RequestError({ error, onRetry }: RequestErrorProps): ReactElement | null {
  if (!error) return null;
  const retryAction =
    error instanceof ConnectionError ? { label: 'Retry', onPress: onRetry } : undefined;
  return <Notice tone="danger" message={getErrorMessage(error)} action={retryAction} />;
}
