import type { ScreenMap } from '@/utils/navigation-types';

import { ManeuverScreen } from './screens/maneuver-screen';
import { ManeuversScreen } from './screens/maneuvers-screen';
import { SpinAwarenessScreen } from './screens/spin-awareness-screen';
import { SpinDrillScreen } from './screens/spin-drill-screen';

export type ManeuversParamList = {
  Maneuvers: undefined;
  Maneuver: { maneuverId: string };
  SpinAwareness: undefined;
  SpinDrill: undefined;
};

export const maneuversScreens: ScreenMap<ManeuversParamList> = {
  Maneuvers: () => ManeuversScreen,
  Maneuver: () => ManeuverScreen,
  SpinAwareness: () => SpinAwarenessScreen,
  SpinDrill: () => SpinDrillScreen,
};
