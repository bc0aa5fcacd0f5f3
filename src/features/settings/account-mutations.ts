import { type UseMutationResult, useMutation } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { getErrorMessage, isTransientError } from '@/api/errors';
import { useSession } from '@/api/session';
import { useIsOnline } from '@/api/use-is-online';
import { showToast } from '@/components/toast';
import { useServices } from '@/services/services-context';
import { useAccount } from '@/sync';
import { toCalendarDate } from '@/utils/calendar-date';

type AccountMutation = UseMutationResult<void, Error, void>;

/** Unsynced work stays in the account's outbox until its next sign-in on this device. */
export function useSignOut(): AccountMutation {
  const { crashReporter } = useServices();
  const { api } = useAccount();
  const { end } = useSession();
  const isOnline = useIsOnline();
  return useMutation({
    async mutationFn() {
      try {
        if (isOnline) await api.POST('/auth/sign-out');
      } catch (error) {
        // The device forgets the token even when the server could not revoke it.
        if (!isTransientError(error)) crashReporter.reportError(error);
      }
      await end('signedOut');
    },
    onError: (error) => crashReporter.reportError(error),
  });
}

export function useExportData(): AccountMutation {
  const { exporter } = useServices();
  const { api, sync } = useAccount();
  return useMutation({
    async mutationFn() {
      await sync.run();
      const accountExport = await readData(api.GET('/account/export'));
      await exporter.shareTextFile({
        fileName: `runup-export-${toCalendarDate(new Date())}.json`,
        mimeType: 'application/json',
        text: JSON.stringify(accountExport),
      });
    },
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
  });
}

/** Ending the session also cancels the reminders. */
export function useDeleteAccount(): AccountMutation {
  const { cachedFiles, crashReporter } = useServices();
  const { reportError } = crashReporter;
  const account = useAccount();
  const { end } = useSession();
  return useMutation({
    async mutationFn() {
      await account.api.DELETE('/account');
      // The account is gone, so one failed step must not stop the others.
      await account.erase().catch(reportError);
      await cachedFiles.deletePersonalFiles().catch(reportError);
      await end('signedOut').catch(reportError);
      showToast({ message: 'Your account is deleted.' });
    },
  });
}
