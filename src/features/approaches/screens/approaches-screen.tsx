import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { TrainingBanner } from '@/components/training-banner';

import { ApproachesView } from '../components/approaches-view';

export function ApproachesScreen(): ReactElement {
  return (
    <Screen title="Approaches" scroll={false} padded={false}>
      <TrainingBanner className="mx-4 mb-3 mt-1" />
      <ApproachesView />
    </Screen>
  );
}
