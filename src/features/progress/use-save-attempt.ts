import { useCallback } from 'react';

import { useAccount } from '@/sync';
import { getDeviceTimeZone } from '@/utils/calendar-date';
import { createId } from '@/utils/create-id';

import { type AttemptInput, createAttempt, type SavedAttempt } from './create-attempt';

/** The returned function stores an attempt and queues it for sync. It rejects when storage fails. */
export function useSaveAttempt(): (input: AttemptInput) => Promise<SavedAttempt> {
  const account = useAccount();
  return useCallback(
    async (input) => {
      const id = input.id ?? createId();
      const attempt = createAttempt({ ...input, id }, new Date(), getDeviceTimeZone());
      await account.addAttempt(attempt);
      return attempt;
    },
    [account],
  );
}
