import type { ReactElement } from 'react';

import { IdleContent } from '@/components/idle-content';
import { ApproachesPreloader } from '@/features/approaches';
import { GamePreloader } from '@/features/game';
import { LibraryPreloader } from '@/features/library';
import { ManeuversPreloader } from '@/features/maneuvers';
import { ReadinessPreloader } from '@/features/readiness';
import { ScenariosPreloader } from '@/features/scenarios';

/** Loads the local data of the screens that More leads to, so that they open without a spinner. */
export function Preloaders(): ReactElement {
  return (
    <IdleContent>
      <GamePreloader />
      <LibraryPreloader />
      <ReadinessPreloader />
      <ScenariosPreloader />
      <ApproachesPreloader />
      <ManeuversPreloader />
    </IdleContent>
  );
}
