import { openURL } from 'expo-linking';
import { type ReactElement, useEffect } from 'react';

import { InboxAlerts } from '@/features/community';
import { ProMonitor } from '@/features/pro';
import { useTimeZoneUpdate } from '@/features/profile';
import { ReminderScheduler } from '@/features/settings';
import { useServices } from '@/services/services-context';

/** Work that continues on every screen while a pilot is signed in. */
export function AccountMonitors(): ReactElement {
  const { notifications, crashReporter } = useServices();
  useTimeZoneUpdate();
  useEffect(
    () =>
      notifications.subscribeToTaps((url) => void openURL(url).catch(crashReporter.reportError)),
    [crashReporter, notifications],
  );

  return (
    <>
      <ProMonitor />
      <ReminderScheduler />
      <InboxAlerts />
    </>
  );
}
