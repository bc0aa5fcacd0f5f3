import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { useIsOnline } from '@/api/use-is-online';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { RenewalNotice } from '@/features/pro';

import { useDeleteAccount } from '../account-mutations';
import { ExportRow } from '../components/export-row';

const DELETED_ITEMS = [
  { title: 'Streak, XP, savers and test results', icon: 'fire', tone: 'streak' },
  { title: 'Logbook, flight plans and uploads', icon: 'notebook', tone: 'violet' },
  { title: 'Pilot card, friends and instructor links', icon: 'handshake', tone: 'teal' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          {!isOnline && <Notice tone="warning" message="Deleting your account needs connection." />}
          {deletion.error && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
          <Button
            label="Delete my account"
            tone="danger"
            disabled={!isOnline}
            loading={deletion.isPending}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      <View className="items-center gap-1">
        <Mascot pose="sad" size={128} halo />
        <Text role="heading" variant="heading" className="text-center">
          This removes everything
        </Text>
        <Text tone="muted" className="text-center">
          From our server and from this phone. You are signed out on every device.
        </Text>
      </View>
      <RenewalNotice message="This does not cancel your subscription. Cancel it in the store first." />
      <ListGroup>
        {DELETED_ITEMS.map((rowProps) => (
          <ListRow key={rowProps.title} {...rowProps} variant="plain" />
        ))}
      </ListGroup>
      <ExportRow variant="card" />
      <Dialog
        visible={isConfirming}
        title="Delete your account for good?"
        message="This cannot be undone."
        confirmLabel="Delete for good"
        cancelLabel="Keep my account"
        tone="danger"
        onConfirm={() => {
          setIsConfirming(false);
          deletion.mutate();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
