import { type UseMutationResult, useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';
import { useAccount } from '@/sync';
import type { CalendarDate } from '@/utils/calendar-date';
import { useToday } from '@/utils/use-today';

import { computeSaverBalance, type SaverBalance } from './savers';
import { useEntitlement } from './use-entitlement';

export function useSaverBalance(): SaverBalance {
  const { entitlement, isPro } = useEntitlement();
  return computeSaverBalance(entitlement, isPro, useToday());
}

/** The server spends the saver, so two devices cannot spend the same one. */
export function useSpendSaver(): UseMutationResult<void, Error, CalendarDate> {
  const { haptics } = useServices();
  const { api, sync } = useAccount();
  return useMutation({
    async mutationFn(missedDate) {
      // The server judges the gap by the lessons and the time zone that it has received.
      await sync.run();
      await api.POST('/billing/saver-days', { body: { missedDate } });
      await sync.run();
    },
    onSuccess() {
      haptics.play('success');
      showToast({ message: 'Streak saved!', tone: 'success' });
    },
  });
}
