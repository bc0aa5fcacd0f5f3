import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/schemas';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';

import { usePeopleMutation } from '../people-queries';

export function BlockedPilotRow({ pilot }: { pilot: Schemas['PilotName'] }): ReactElement {
  const { userId, displayName } = pilot;
  const {
    mutate: unblockPilot,
    isPending,
    error,
  } = usePeopleMutation((api) => api.DELETE('/blocks/{userId}', { params: { path: { userId } } }));
  return (
    <ListRow
      leading={<Avatar name={displayName} tone="neutral" size={40} />}
      title={displayName}
      subtitle={error ? getErrorMessage(error) : undefined}
    >
      <Button
        label="Unblock"
        aria-label={`Unblock ${displayName}`}
        size="small"
        variant="outline"
        loading={isPending}
        className="mt-2 self-start"
        onPress={() => unblockPilot()}
      />
    </ListRow>
  );
}
