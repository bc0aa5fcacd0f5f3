import type { Course } from '@/content/course-schema';
import { useCourse } from '@/content/courses';
import { useProfile } from '@/features/profile';
import { defineProjection, useProjection } from '@/sync';

import { computeReadiness, listWeakAreas, type RatedArea, type Readiness } from './readiness';
import {
  applyAttemptToReadiness,
  createReadinessState,
  type ResultsByArea,
} from './readiness-state';

const readinessProjection = defineProjection({
  name: 'readiness',
  version: 1,
  createState: createReadinessState,
  applyAttempt: applyAttemptToReadiness,
});

export function useReadiness(course: Course | undefined): Readiness | undefined {
  const state = useProjection(readinessProjection);
  return course && state && computeReadiness(course.areas, state.recentResults);
}

export function useFirstTimeResults(): ResultsByArea | undefined {
  return useProjection(readinessProjection)?.firstTimeResults;
}

/** The current course's areas below the pass mark, weakest first. `undefined` while they load. */
export function useWeakAreas(): RatedArea[] | undefined {
  const readiness = useReadiness(useCourse(useProfile().courseId).data);
  return readiness && listWeakAreas(readiness);
}
