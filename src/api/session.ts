import { z } from 'zod';
import { type StoreApi, createStore, useStore } from 'zustand';

import type { SecretStore } from '@/services/secret-store';
import { createRequiredContext } from '@/utils/create-required-context';

export const SESSION_KEY = 'runup.session';

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

export type Session = z.infer<typeof sessionSchema>;

interface SessionState {
  /** `undefined` until `load` resolves, `null` when signed out. */
  session: Session | null | undefined;
  /** The server ended the last session, rather than the user. */
  hasExpired: boolean;
  load(): Promise<void>;
  start(session: Session): Promise<void>;
  /** Forgets the token. The account's records and outbox stay on the device. */
  end(reason: 'signedOut' | 'expired'): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(secretStore: SecretStore): SessionStore {
  return createStore<SessionState>((set) => ({
    session: undefined,
    hasExpired: false,
    async load() {
      const storedSession = await secretStore.get(SESSION_KEY);
      set({ session: sessionSchema.safeParse(JSON.parse(storedSession ?? 'null')).data ?? null });
    },
    async start(session) {
      await secretStore.set(SESSION_KEY, JSON.stringify(session));
      set({ session, hasExpired: false });
    },
    async end(reason) {
      set({ session: null, hasExpired: reason === 'expired' });
      await secretStore.remove(SESSION_KEY);
    },
  }));
}

const [SessionContext, useSessionStore] = createRequiredContext<SessionStore>('SessionContext');

export { SessionContext };

export function useSession(): SessionState {
  return useStore(useSessionStore());
}
