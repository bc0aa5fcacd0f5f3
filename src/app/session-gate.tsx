import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useContext, useEffect, useState } from 'react';

import { useSession } from '@/api/session';
import { SignInScreen } from '@/features/auth';
import { useServices } from '@/services/services-context';
import type { Account } from '@/sync';
import { useAppFonts } from '@/theme/fonts';
import { useErrorBoundary } from '@/utils/use-error-boundary';

import { AccountProvider } from './account-provider';
import { ExtensionsContext } from './extensions';
import { ProfileGate } from './profile-gate';
import { getRuntime } from './runtime';

/** Shows sign-in, or the signed-in account once its local data is open. */
export function SessionGate(): ReactElement | null {
  const { getAccount } = getRuntime(useServices());
  const { signInFooter } = useContext(ExtensionsContext);
  const { session, load } = useSession();
  const areFontsReady = useAppFonts();
  const showError = useErrorBoundary();
  const [account, setAccount] = useState<Account>();
  const userId = session?.userId;

  useEffect(() => {
    load().catch(showError);
  }, [load, showError]);

  useEffect(() => {
    if (userId) getAccount(userId).then(setAccount, showError);
  }, [getAccount, showError, userId]);

  const isAccountOpen = account !== undefined && account.userId === userId;
  const isReady = areFontsReady && (session === null || isAccountOpen);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if (!session || !account) return <SignInScreen footer={signInFooter} />;
  return (
    <AccountProvider key={account.userId} account={account} token={session.token}>
      <ProfileGate />
    </AccountProvider>
  );
}
