import type { ScreenMap } from '@/utils/navigation-types';

import { CountdownScreen } from './screens/countdown-screen';
import { ReadinessScreen } from './screens/readiness-screen';

export type ReadinessParamList = { Readiness: undefined; Countdown: undefined };

export const readinessScreens: ScreenMap<ReadinessParamList> = {
  Readiness: () => ReadinessScreen,
  Countdown: () => CountdownScreen,
};
