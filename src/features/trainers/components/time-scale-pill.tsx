import type { ReactElement } from 'react';

import { Pill } from '@/components/pill';

import type { SimulationClock } from '../flight/use-simulation';

export function TimeScalePill({ clock }: { clock: SimulationClock }): ReactElement {
  return (
    <Pill
      label={`${clock.timeScale}×`}
      aria-label={`Change the speed, now ${clock.timeScale} times`}
      size="large"
      onPress={clock.cycleTimeScale}
    />
  );
}
