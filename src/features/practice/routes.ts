import type { ScreenMap } from '@/utils/navigation-types';

export type PracticeParamList = {
  Placement: undefined;
  Drill: { questionIds?: string[]; title?: string };
  TestBriefing: {
    kind: 'knowledge' | 'stage' | 'checkride';
    courseId?: string;
    unitIds?: string[];
  };
  Countdown: undefined;
};

export const practiceScreens: ScreenMap<PracticeParamList> = {};
