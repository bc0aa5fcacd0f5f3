import { useMemo } from 'react';

import { createApiClient, readData } from '@/api/client';
import { useSession } from '@/api/session';
import { useServices } from '@/services/services-context';

interface SignIn {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Absent when this platform has no Google client ID. */
  signInWithGoogle?(): Promise<void>;
}

export function useSignIn(): SignIn {
  const services = useServices();
  const { start } = useSession();

  return useMemo(() => {
    const api = createApiClient(services);
    const { googleSignIn } = services;
    return {
      async requestCode(email) {
        await api.POST('/auth/code', { body: { email } });
      },
      async verifyCode(email, code) {
        await start(await readData(api.POST('/auth/verify', { body: { email, code } })));
      },
      signInWithGoogle:
        googleSignIn &&
        (async () => {
          const idToken = await googleSignIn.requestIdToken();
          if (idToken) await start(await readData(api.POST('/auth/google', { body: { idToken } })));
        }),
    };
  }, [services, start]);
}
