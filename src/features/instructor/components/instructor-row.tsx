import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Avatar } from '@/components/avatar';
import { IconButton } from '@/components/icon-button';
import { ListRow } from '@/components/list-row';
import { ActionDialog } from '@/features/community';
import type { Row } from '@/sync';
import { formatCalendarDate, toCalendarDate } from '@/utils/calendar-date';

export function InstructorRow({ link }: { link: Row<Schemas['InstructorLink']> }): ReactElement {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: linkId, instructorId, displayName, createdAt } = link;
  return (
    <>
      <ListRow
        title={displayName}
        subtitle={`Since ${formatCalendarDate(toCalendarDate(new Date(createdAt)))}`}
        leading={
          <Pressable
            role="button"
            aria-label={`Pilot card of ${displayName}`}
            className="active:opacity-70"
            onPress={() => navigation.navigate('PilotCard', { userId: instructorId })}
          >
            <Avatar name={displayName} />
          </Pressable>
        }
        trailing={
          <IconButton
            icon={UserMinus}
            label={`Unlink ${displayName}`}
            tone="danger"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ActionDialog
        visible={isConfirming}
        title={`Unlink ${displayName}?`}
        message="They stop seeing your progress, and their homework is removed. Change your code too if they should not add you again."
        confirmLabel="Unlink instructor"
        request={(api) => api.DELETE('/links/{linkId}', { params: { path: { linkId } } })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
