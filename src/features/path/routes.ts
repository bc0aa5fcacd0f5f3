import type { ScreenMap } from '@/utils/navigation-types';

import { LessonScreen } from './screens/lesson-screen';
import { UnitCheckrideScreen } from './screens/unit-checkride-screen';

export type PathParamList = {
  Lesson: { courseId: string; lessonId: string };
  UnitCheckride: { courseId: string; unitId: string };
};

export const pathScreens: ScreenMap<PathParamList> = {
  Lesson: () => LessonScreen,
  UnitCheckride: () => UnitCheckrideScreen,
};
