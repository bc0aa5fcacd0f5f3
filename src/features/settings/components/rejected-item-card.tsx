import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Dialog } from '@/components/dialog';
import { IconTile } from '@/components/icon-tile';
import { showSaveError } from '@/components/show-save-error';
import { Text } from '@/components/text';
import { type RejectedItem, useAccount } from '@/sync';
import { createId } from '@/utils/create-id';

import { describeRejectedItem } from '../describe-sync';

/** The server applies each `editId` once, so a retried edit needs a new one. */
function createRetryItem({ item }: RejectedItem): RejectedItem['item'] {
  if (item.type === 'attempt') return item;
  const editId = createId();
  return { ...item, id: editId, edit: { ...item.edit, editId } };
}

export function RejectedItemCard({ rejectedItem }: { rejectedItem: RejectedItem }): ReactElement {
  const { outbox } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { item, message } = rejectedItem;
  const retry = useMutation({
    async mutationFn() {
      await outbox.add([createRetryItem(rejectedItem)]);
      await outbox.dismissRejectedItem(item.id);
    },
    onError: showSaveError,
  });

  function dismissItem(): void {
    setIsConfirming(false);
    outbox.dismissRejectedItem(item.id).catch(showSaveError);
  }

  return (
    <Card padding="compact" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={item.type === 'attempt' ? 'open-book' : 'pencil'} tone="danger" />
        <View className="flex-1">
          <Text variant="strong">{describeRejectedItem(rejectedItem)}</Text>
          <Text variant="caption" tone="muted">
            Your account did not accept it.
          </Text>
          <Text variant="small" tone="muted" numberOfLines={3}>
            Reason: {message}
          </Text>
        </View>
      </View>
      <View className="flex-row gap-2">
        <Button
          label="Dismiss"
          size="small"
          variant="outline"
          tone="neutral"
          className="flex-1"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label="Retry"
          size="small"
          className="flex-1"
          loading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </View>
      <Dialog
        visible={isConfirming}
        title="Give up on this change?"
        message="It will not be saved to your account."
        confirmLabel="Discard change"
        tone="danger"
        onConfirm={dismissItem}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
