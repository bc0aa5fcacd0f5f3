import { getAcsAreaCode } from '@/content/acs-codes';
import type { Course, CourseQuestion } from '@/content/course-schema';
import { groupBy } from '@/utils/group-by';

import { countSlots } from './question-slots';

export interface AreaQuestions {
  areaCode: string;
  questions: CourseQuestion[];
  slotCount: number;
}

/** A loaded course never changes, and grouping it walks thousands of questions. */
const areaQuestionsCache = new WeakMap<Course, AreaQuestions[]>();

/** The course's questions, grouped by ACS area. */
export function listAreaQuestions(course: Course): readonly AreaQuestions[] {
  const cachedAreas = areaQuestionsCache.get(course);
  if (cachedAreas) return cachedAreas;

  const groups = groupBy(Object.values(course.questions), ({ acsCode }) => getAcsAreaCode(acsCode));
  const areas = [...groups].map(([areaCode, questions]) => ({
    areaCode,
    questions,
    slotCount: countSlots(questions),
  }));
  areaQuestionsCache.set(course, areas);
  return areas;
}
