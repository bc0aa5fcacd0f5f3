import { useEffect } from 'react';

import type { Course } from '@/content/course-schema';
import { useRecentKnowledgeTests } from '@/features/timed-tests';
import { listAreaQuestions } from '@/study/area-questions';

/** Loads what the test briefing, the readiness report and the area drills read. */
export function PracticePreloader({ course }: { course: Course }): null {
  useRecentKnowledgeTests();
  useEffect(() => {
    listAreaQuestions(course);
  }, [course]);
  return null;
}
