import type { ScreenMap } from '@/utils/navigation-types';

export type InstructorParamList = { Roster: undefined; MyInstructors: undefined };

export const instructorScreens: ScreenMap<InstructorParamList> = {};
