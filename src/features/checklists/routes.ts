import type { ScreenMap } from '@/utils/navigation-types';

export type ChecklistsParamList = {
  Checklist: {
    aircraftId: string;
    procedureId: string;
    mode?: 'read' | 'recall' | 'run';
    isHomework?: boolean;
  };
};

export const checklistsScreens: ScreenMap<ChecklistsParamList> = {};
