import { act, render, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/schemas';
import { SESSION_KEY } from '@/api/session';
import { App } from '@/app/app';
import { navigationRef } from '@/app/navigation-ref';
import type { AppParamList } from '@/app/routes';
import { getRuntime } from '@/app/runtime';
import type { Services } from '@/services/services';

import { createTestServices } from './create-test-services';
import { createProfile } from './fixtures';

const SESSION = { token: 'test-token', userId: 'test-user' };

interface RenderOptions {
  route?: keyof AppParamList;
  params?: object;
  profile?: Partial<Schemas['Profile']>;
  /** Fields by collection and record ID. */
  records?: Record<string, Record<string, object>>;
  attempts?: Schemas['SyncedAttempt'][];
  isPro?: boolean;
  services?: Partial<Services>;
}

/** Mounts the real app, signed in and offline, at `route`. A tab is `Tabs` with `{screen}`. */
export async function renderApp(options: RenderOptions = {}) {
  const services = createTestServices(options.services);
  await services.secretStore.set(SESSION_KEY, JSON.stringify(SESSION));
  const account = await getRuntime(services).getAccount(SESSION.userId);

  const collections = {
    profile: { me: createProfile(options.profile) },
    account: { me: { email: 'amelia@example.com', studentCode: 'K7M4XP' } },
    ...(options.isPro && { entitlement: { me: { tier: 'lifetime', trial: false } } }),
    ...options.records,
  };
  await account.records.putConfirmed(
    Object.entries(collections).flatMap(([collection, fieldsById]) =>
      Object.entries(fieldsById).map(([id, fields]) => ({
        collection,
        id,
        fields,
        deleted: false,
        sequence: 1,
      })),
    ),
  );
  await account.history.put(options.attempts ?? [], 'server');

  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (options.route) await act(async () => navigationRef.navigate(options.route, options.params));
  return { services, account };
}
