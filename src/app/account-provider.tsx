import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { ApiContext } from '@/api/api-context';
import { createQueryClient } from '@/api/create-query-client';
import { type Account, AccountContext, useAutoSync } from '@/sync';

import { navigationRef } from './navigation-ref';

interface AccountProviderProps {
  account: Account;
  token: string;
  children: ReactNode;
}

function openPaywall(): void {
  if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name !== 'Paywall')
    navigationRef.navigate('Paywall');
}

/** Owns the query cache, so the next account on this phone starts with an empty one. */
export function AccountProvider({ account, token, children }: AccountProviderProps): ReactElement {
  const [queryClient] = useState(() => createQueryClient(openPaywall));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  useAutoSync(account, token);

  return (
    <AccountContext value={account}>
      <ApiContext value={account.api}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </AccountContext>
  );
}
