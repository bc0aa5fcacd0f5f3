import type { ScreenMap } from '@/utils/navigation-types';

import type { RunMode } from './cockpit/use-run';
import { ChecklistRunScreen } from './screens/checklist-run-screen';
import { ChecklistScreen } from './screens/checklist-screen';
import { SurpriseDrillScreen } from './screens/surprise-drill-screen';

type ProcedureParams = { aircraftId: string; procedureId: string; isHomework?: boolean };

export type ChecklistsParamList = {
  Checklist: ProcedureParams & { mode?: 'read' | 'recall' | 'run' };
  ChecklistRun: ProcedureParams & { mode?: RunMode; scenarioIndex?: number };
  SurpriseDrill: { aircraftId: string };
};

export const checklistsScreens: ScreenMap<ChecklistsParamList> = {
  Checklist: () => ChecklistScreen,
  ChecklistRun: () => ChecklistRunScreen,
  SurpriseDrill: () => SurpriseDrillScreen,
};
