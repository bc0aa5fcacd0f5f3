import type { ReactElement } from 'react';

import { ProTrainerGate } from '../components/pro-trainer-gate';
import { useTrainerSession } from '../use-trainer-session';
import { TrackingSession } from '../vor/tracking-session';

export function VorTrackingScreen(): ReactElement {
  const session = useTrainerSession();
  return (
    <ProTrainerGate trainerId="vor">
      <TrackingSession key={session.id} session={session} />
    </ProTrainerGate>
  );
}
