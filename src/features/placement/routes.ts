import type { ScreenMap } from '@/utils/navigation-types';

import { PlacementScreen } from './screens/placement-screen';

export type PlacementParamList = { Placement: undefined };

export const placementScreens: ScreenMap<PlacementParamList> = { Placement: () => PlacementScreen };
