import type { ScreenMap } from '@/utils/navigation-types';

import { AircraftKnowledgeScreen } from './screens/aircraft-knowledge-screen';
import { AircraftPickerScreen } from './screens/aircraft-picker-screen';
import { AircraftQuizScreen } from './screens/aircraft-quiz-screen';

export type AircraftParamList = {
  AircraftPicker: undefined;
  AircraftKnowledge: { aircraftId: string };
  AircraftQuiz: { aircraftId: string };
};

export const aircraftScreens: ScreenMap<AircraftParamList> = {
  AircraftPicker: () => AircraftPickerScreen,
  AircraftKnowledge: () => AircraftKnowledgeScreen,
  AircraftQuiz: () => AircraftQuizScreen,
};
