import type { UseQueryResult } from '@tanstack/react-query';

import type { Schemas } from '@/api/schemas';
import { usePeopleQuery } from '@/features/community';

export function useRoster(): UseQueryResult<Schemas['Roster']> {
  return usePeopleQuery(['roster'], (api) => api.GET('/students'));
}

export function useStudentDetail(studentId: string): UseQueryResult<Schemas['StudentDetail']> {
  return usePeopleQuery(['student', studentId], (api) =>
    api.GET('/students/{studentId}', { params: { path: { studentId } } }),
  );
}

export function useAssignments(): UseQueryResult<Schemas['AssignmentList']> {
  return usePeopleQuery(['assignments'], (api) => api.GET('/homework'));
}

export function useAssignment(assignmentId: string): UseQueryResult<Schemas['Assignment']> {
  return usePeopleQuery(['assignments', assignmentId], (api) =>
    api.GET('/homework/{assignmentId}', { params: { path: { assignmentId } } }),
  );
}
