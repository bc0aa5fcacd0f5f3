import type { ScreenMap } from '@/utils/navigation-types';

import { ArcScreen } from './screens/arc-screen';
import { HoldScreen } from './screens/hold-screen';
import { VorRadialsScreen, VorScreen, VorTrackingScreen } from './screens/vor-screens';

export type TrainersParamList = {
  HoldTrainer: undefined;
  VorTrainer: undefined;
  VorRadials: undefined;
  VorTracking: undefined;
  ArcTrainer: undefined;
};

export const trainersScreens: ScreenMap<TrainersParamList> = {
  HoldTrainer: () => HoldScreen,
  VorTrainer: () => VorScreen,
  VorRadials: () => VorRadialsScreen,
  VorTracking: () => VorTrackingScreen,
  ArcTrainer: () => ArcScreen,
};
