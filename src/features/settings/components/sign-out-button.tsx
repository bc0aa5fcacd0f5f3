import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { useSyncStatus } from '@/sync';
import { formatCount } from '@/utils/format';

import { useSignOut } from '../account-mutations';

export function SignOutButton(): ReactElement {
  const { pendingCount, rejectedItems } = useSyncStatus();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const unsyncedCount = pendingCount + rejectedItems.length;

  const dialogProps =
    unsyncedCount > 0
      ? ({
          pose: 'offline',
          tone: 'danger',
          title: `${formatCount(unsyncedCount, 'change has', 'changes have')} not synced`,
          message:
            'That work is only on this phone. It stays here until you sign in again on this phone, and is lost if you remove the app.',
          confirmLabel: 'Sign out anyway',
        } as const)
      : ({
          pose: 'wave',
          title: 'Sign out?',
          message: 'Everything is saved to your account. Reminders stop on this phone.',
          confirmLabel: 'Yes, sign out',
        } as const);

  return (
    <>
      <Button
        label="Sign out"
        icon={LogOut}
        variant="outline"
        tone="neutral"
        className="mt-2"
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        {...dialogProps}
        visible={isConfirming}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
