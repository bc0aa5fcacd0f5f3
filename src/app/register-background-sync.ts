import { raiseInboxAlerts } from '@/features/community';
import type { Services } from '@/services/services';

import { getRuntime } from './runtime';

async function syncInBackground(services: Services): Promise<void> {
  const { sessionStore, getAccount } = getRuntime(services);
  if (sessionStore.getState().session === undefined) await sessionStore.getState().load();
  const { session } = sessionStore.getState();
  if (!session) return;

  const account = await getAccount(session.userId);
  await account.sync.run();
  await raiseInboxAlerts(account, services.notifications);
}

export function registerBackgroundSync(services: Services): void {
  services.backgroundSync
    .register(() => syncInBackground(services))
    .catch(services.crashReporter.reportError);
}
