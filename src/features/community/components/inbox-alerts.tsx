import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useAccount, useRecords, useSyncStatus } from '@/sync';

import { notificationCollection } from '../inbox';
import { PEOPLE_QUERY_KEY } from '../people-queries';
import { raiseInboxAlerts } from '../raise-inbox-alerts';

/** Raises alerts and refreshes the open screens when the inbox changes. */
export function InboxAlerts(): null {
  const account = useAccount();
  const { notifications, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const rows = useRecords(notificationCollection);
  const { isSyncing } = useSyncStatus();

  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: PEOPLE_QUERY_KEY });
  }, [queryClient, rows]);

  useEffect(() => {
    // A later page of the sync can hold the read position or the reminder settings.
    if (!isSyncing) raiseInboxAlerts(account, notifications).catch(crashReporter.reportError);
  }, [account, crashReporter, isSyncing, notifications, rows]);

  return null;
}
