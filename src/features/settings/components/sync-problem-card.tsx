import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useIsOnline } from '@/api/use-is-online';
import { ListRow } from '@/components/list-row';
import { useAccount, useSyncStatus } from '@/sync';

import { describeSync } from '../describe-sync';

/** One or two failures are normal on a poor connection, and the next retry usually succeeds. */
const REPORTED_FAILURE_COUNT = 3;

function useConsecutiveFailureCount(): number {
  const { sync } = useAccount();
  const [failureCount, setFailureCount] = useState(0);
  useEffect(
    () =>
      sync.store.subscribe(({ isSyncing, error }, previousState) => {
        if (previousState.isSyncing && !isSyncing)
          setFailureCount((count) => (error ? count + 1 : 0));
      }),
    [sync],
  );
  return failureCount;
}

export function SyncProblemCard(): ReactElement | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const status = useSyncStatus();
  const keepsFailing = useConsecutiveFailureCount() >= REPORTED_FAILURE_COUNT && isOnline;
  const hasRejections = status.rejectedItems.length > 0;
  if (!hasRejections && !keepsFailing) return null;

  const { title, tone } = describeSync({ ...status, isOnline });
  return (
    <ListRow
      icon="warning"
      tone={tone}
      cardTone={tone}
      title={title}
      subtitle={hasRejections ? 'Review and try again' : 'Your work is safe on this phone'}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
