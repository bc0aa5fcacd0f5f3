import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { LockedView } from '@/components/state-views';
import { useProAccess } from '@/features/pro';

import { TRAINERS, type TrainerId } from '../catalog';
import { TrainerDrawing } from './trainer-drawing';

export function ProTrainerGate({
  trainerId,
  children,
}: {
  trainerId: TrainerId;
  children: ReactElement;
}): ReactElement {
  const { isUnlocked, requirePro } = useProAccess('instrumentTrainers');
  if (isUnlocked) return children;
  return (
    <Screen title={TRAINERS[trainerId].title}>
      <LockedView
        title="Instrument trainers"
        message="Fly holds, radials and DME arcs in wind, with a live map and a score."
        preview={<TrainerDrawing trainerId={trainerId} height={170} />}
        onUnlock={() => requirePro()}
      />
    </Screen>
  );
}
