import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { useAccount } from '@/sync';
import type { ScreenProps } from '@/utils/navigation-types';

import { PilotActions } from '../components/pilot-actions';
import { PilotCardView } from '../components/pilot-card-view';
import { QueryState } from '../components/query-state';
import { usePeopleMutation, usePullToRefresh } from '../people-queries';
import { usePilotCard } from '../queries';

export function PilotCardScreen({ navigation, route }: ScreenProps<'PilotCard'>): ReactElement {
  const ownUserId = useAccount().userId;
  const userId = route.params?.userId ?? ownUserId;
  const isOwn = userId === ownUserId;
  const query = usePilotCard(userId);
  const refreshProps = usePullToRefresh(query);
  const friendRequest = usePeopleMutation((api) =>
    api.PUT('/friends/{userId}', { params: { path: { userId } } }),
  );
  const canAdd = !isOwn && query.isSuccess && !query.data.isFriend;

  function addFriend(): void {
    friendRequest.mutate(undefined, {
      onSuccess: () => showToast({ message: 'Friend added', tone: 'success' }),
      onError: (error) => showToast({ message: getErrorMessage(error), tone: 'danger' }),
    });
  }

  return (
    <Screen
      {...refreshProps}
      title="Pilot card"
      headerRight={
        isOwn && (
          <IconButton
            icon={Pencil}
            label="Edit card"
            onPress={() => navigation.navigate('EditPilotCard')}
          />
        )
      }
      footer={
        canAdd && (
          <Button
            label="Add friend"
            icon={UserPlus}
            loading={friendRequest.isPending}
            onPress={addFriend}
          />
        )
      }
    >
      <QueryState query={query}>
        {(card) => (
          <>
            <PilotCardView card={card} isOwn={isOwn} />
            {!isOwn && <PilotActions card={card} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
