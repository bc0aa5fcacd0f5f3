import { trainersScreens, type TrainersParamList } from '@/features/trainers';
import type { ScreenMap } from '@/utils/navigation-types';

import { AirportScreen } from './screens/airport-screen';
import { ApproachesScreen } from './screens/approaches-screen';
import { GpsTrainerScreen } from './screens/gps-trainer-screen';
import { PlayerScreen } from './screens/player-screen';
import { ReadbacksScreen } from './screens/readbacks-screen';

/** `airport` is an ICAO or FAA identifier, and `approach` an `Approach.id`. */
export type ApproachesParamList = TrainersParamList & {
  Approaches: undefined;
  ApproachAirport: { airport: string };
  ApproachPlayer: { airport: string; approach: string };
  GpsTrainer: { airport: string };
  Readbacks: { airport: string };
};

export const approachesScreens: ScreenMap<ApproachesParamList> = {
  ...trainersScreens,
  Approaches: () => ApproachesScreen,
  ApproachAirport: () => AirportScreen,
  ApproachPlayer: () => PlayerScreen,
  GpsTrainer: () => GpsTrainerScreen,
  Readbacks: () => ReadbacksScreen,
};
