import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { GradientBanner } from '@/components/gradient-banner';
import { Mascot } from '@/components/mascot';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { StatTile } from '@/components/stat-tile';
import { useAccount, useSyncStatus } from '@/sync';
import { formatInteger } from '@/utils/format';

import { RejectedItemCard } from '../components/rejected-item-card';
import { describeSync } from '../describe-sync';

/** A large import can be rejected whole. The rest appear as these are cleared. */
const SHOWN_REJECTION_COUNT = 20;

export function SyncStatusScreen(): ReactElement {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const status = useSyncStatus();
  const { error, isSyncing, lastSyncedAt, pendingCount, rejectedItems } = status;
  const { title, tone, pose } = describeSync({ ...status, isOnline });

  return (
    <Screen
      title="Sync status"
      footer={
        <Button
          label={isOnline ? 'Sync now' : 'Needs connection'}
          loading={isSyncing}
          disabled={!isOnline}
          onPress={() => void sync.run()}
        />
      }
    >
      <GradientBanner
        tone={tone}
        title={title}
        subtitle={
          lastSyncedAt
            ? `Last synced\n${format(lastSyncedAt, "MMM d 'at' h:mm a")}`
            : 'Not synced yet'
        }
        illustration={<Mascot pose={pose} size={112} />}
      />
      <View className="flex-row gap-2">
        <StatTile
          label="Waiting"
          value={formatInteger(pendingCount)}
          icon="hourglass-not-done"
          tone="primary"
        />
        <StatTile
          label="Not saved"
          value={formatInteger(rejectedItems.length)}
          icon="warning"
          tone="warning"
        />
      </View>
      {isOnline && error !== null ? (
        <Notice tone="warning" message={getErrorMessage(error)} />
      ) : (
        <Notice message="Your work is saved on this phone first, and syncs by itself whenever you are online." />
      )}
      {rejectedItems.length > 0 && <SectionLabel title="Needs your attention" />}
      {rejectedItems.slice(0, SHOWN_REJECTION_COUNT).map((rejectedItem) => (
        <RejectedItemCard key={rejectedItem.item.id} rejectedItem={rejectedItem} />
      ))}
    </Screen>
  );
}
