import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { useSession } from '@/api/session';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ErrorView, LoadingView, OfflineView } from '@/components/state-views';
import { useAccount, useSyncStatus } from '@/sync';

function FirstSyncState(): ReactElement {
  const { sync } = useAccount();
  const { error, isSyncing } = useSyncStatus();
  const isOnline = useIsOnline();

  if (!isOnline)
    return <OfflineView message="Runup loads your account once. After that it works offline." />;
  if (error && !isSyncing)
    return (
      <ErrorView
        title="Your account did not load"
        message={getErrorMessage(error)}
        onRetry={() => void sync.run()}
      />
    );
  return <LoadingView label="Loading your account" />;
}

export function FirstSyncScreen(): ReactElement {
  const { end } = useSession();
  return (
    <Screen
      header="none"
      footer={
        <Button
          label="Use another account"
          variant="ghost"
          size="small"
          onPress={() => void end('signedOut')}
        />
      }
    >
      <FirstSyncState />
    </Screen>
  );
}
