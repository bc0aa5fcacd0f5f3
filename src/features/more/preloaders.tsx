import type { ReactElement } from 'react';

import { IdleContent } from '@/components/idle-content';
import { ApproachesPreloader } from '@/features/approaches';
import { BotPreloader } from '@/features/bot';
import { GamePreloader } from '@/features/game';
import { InstructorPreloader } from '@/features/instructor';
import { LibraryPreloader } from '@/features/library';
import { LogbookPreloader } from '@/features/logbook';
import { ManeuversPreloader } from '@/features/maneuvers';
import { OralPreloader } from '@/features/oral';
import { ReadinessPreloader } from '@/features/readiness';
import { ScenariosPreloader } from '@/features/scenarios';
import { SettingsPreloader } from '@/features/settings';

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
      <BotPreloader />
      <InstructorPreloader />
      <LogbookPreloader />
      <OralPreloader />
      <SettingsPreloader />
    </IdleContent>
  );
}
