import courseSummaries from '@generated/courses.json';
import type { UseQueryResult } from '@tanstack/react-query';

import { useBundledData } from './bundled-data';
import type { Course, CourseSummary } from './course-schema';

/** The published courses, in the order that pickers show them. */
export const COURSES = courseSummaries as CourseSummary[];

export function getCourseSummary(courseId: string): CourseSummary | undefined {
  return COURSES.find(({ id }) => id === courseId);
}

export function useCourse(courseId: string | undefined): UseQueryResult<Course> {
  return useBundledData<Course>(courseId && `courses/${courseId}`);
}
