import type { ScreenMap } from '@/utils/navigation-types';

import { ScenarioScreen } from './screens/scenario-screen';
import { ScenariosScreen } from './screens/scenarios-screen';

export type ScenariosParamList = { Scenarios: undefined; Scenario: { scenarioId: string } };

export const scenariosScreens: ScreenMap<ScenariosParamList> = {
  Scenarios: () => ScenariosScreen,
  Scenario: () => ScenarioScreen,
};
