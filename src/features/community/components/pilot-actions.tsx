import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/schemas';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { showToast } from '@/components/toast';

import { ActionDialog } from './action-dialog';
import { ReportSheet } from './report-sheet';

export function PilotActions({ card }: { card: Schemas['PilotCard'] }): ReactElement {
  const navigation = useNavigation();
  const [openAction, setOpenAction] = useState<'remove' | 'report' | 'block'>();
  const closeAction = (): void => setOpenAction(undefined);
  const { userId, displayName, isFriend } = card;
  const options = { params: { path: { userId } } };

  return (
    <>
      <ListGroup>
        {isFriend && (
          <ListRow
            variant="plain"
            icon={UserMinus}
            tone="neutral"
            title="Remove friend"
            onPress={() => setOpenAction('remove')}
          />
        )}
        <ListRow
          variant="plain"
          icon={Flag}
          tone="warning"
          title="Report"
          onPress={() => setOpenAction('report')}
        />
        <ListRow
          variant="plain"
          icon={Ban}
          tone="danger"
          title="Block"
          onPress={() => setOpenAction('block')}
        />
      </ListGroup>
      <ActionDialog
        visible={openAction === 'remove'}
        title={`Remove ${displayName}?`}
        message="You leave each other’s friends lists. They are not notified."
        confirmLabel="Remove"
        request={(api) => api.DELETE('/friends/{userId}', options)}
        onClose={closeAction}
      />
      <ActionDialog
        visible={openAction === 'block'}
        title={`Block ${displayName}?`}
        message="You will not see each other, and any friendship or instructor link ends. They are not notified."
        confirmLabel="Block pilot"
        request={(api) => api.PUT('/blocks/{userId}', options)}
        onClose={closeAction}
        onSuccess={() => {
          showToast({ message: 'Blocked. You can unblock them in Friends.' });
          navigation.goBack();
        }}
      />
      <ReportSheet visible={openAction === 'report'} userId={userId} onClose={closeAction} />
    </>
  );
}
