import type { ScreenMap } from '@/utils/navigation-types';

export type PathParamList = { Lesson: { courseId: string; lessonId: string } };

export const pathScreens: ScreenMap<PathParamList> = {};
