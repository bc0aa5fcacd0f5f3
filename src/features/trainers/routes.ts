import type { ScreenMap } from '@/utils/navigation-types';

import { ArcScreen } from './screens/arc-screen';
import { HoldScreen } from './screens/hold-screen';
import { VorRadialsScreen } from './screens/vor-radials-screen';
import { VorScreen } from './screens/vor-screen';
import { VorTrackingScreen } from './screens/vor-tracking-screen';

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
