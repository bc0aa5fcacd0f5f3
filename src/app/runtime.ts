import { createApiClient } from '@/api/client';
import { type SessionStore, createSessionStore } from '@/api/session';
import type { Services } from '@/services/services';
import { type Account, openAccount } from '@/sync';

/** Read before the first screen, so the profile and the plan never flash in. */
const PRELOADED_COLLECTIONS = ['profile', 'account', 'entitlement', 'saverDays'];

/** State that the screens and the background sync share. */
export interface Runtime {
  sessionStore: SessionStore;
  /** Opens each account once: two instances would overwrite each other's storage. */
  getAccount(userId: string): Promise<Account>;
}

const runtimes = new WeakMap<Services, Runtime>();

async function openUserAccount(
  services: Services,
  sessionStore: SessionStore,
  userId: string,
): Promise<Account> {
  // A request that outlives its session must not borrow the next user's token.
  function getToken(): string | undefined {
    const { session } = sessionStore.getState();
    return session?.userId === userId ? session.token : undefined;
  }

  const { reportError } = services.crashReporter;
  const api = createApiClient(services, {
    getToken,
    onUnauthorized(token) {
      if (token === getToken()) sessionStore.getState().end('expired').catch(reportError);
    },
  });
  const account = await openAccount({ userId, api, storage: services.storage, reportError });
  await Promise.all(PRELOADED_COLLECTIONS.map((name) => account.records.load(name)));
  return account;
}

function createRuntime(services: Services): Runtime {
  const sessionStore = createSessionStore(services.secretStore);
  const accounts = new Map<string, Promise<Account>>();
  return {
    sessionStore,
    getAccount(userId) {
      const account = accounts.get(userId) ?? openUserAccount(services, sessionStore, userId);
      accounts.set(userId, account);
      // Forgetting a failed open lets Retry try again.
      account.catch(() => accounts.delete(userId));
      return account;
    },
  };
}

export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? createRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}
