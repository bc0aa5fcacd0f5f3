import type { ReactElement } from 'react';

import { ProTrainerGate } from '../components/pro-trainer-gate';
import { useTrainerSession } from '../use-trainer-session';
import { RadialRound } from '../vor/radial-round';

export function VorRadialsScreen(): ReactElement {
  const session = useTrainerSession();
  return (
    <ProTrainerGate trainerId="vor">
      <RadialRound key={session.id} session={session} />
    </ProTrainerGate>
  );
}
