import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { useAccount } from '@/sync';

import { PilotCardForm } from '../components/pilot-card-form';
import { QueryFallback } from '../components/query-state';
import { usePilotCard } from '../queries';

export function EditPilotCardScreen(): ReactElement {
  const query = usePilotCard(useAccount().userId);
  if (query.data) return <PilotCardForm card={query.data} />;
  return (
    <Screen title="Edit card" header="close">
      <QueryFallback query={query} />
    </Screen>
  );
}
