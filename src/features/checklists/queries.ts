import { useHandbook } from '@/features/aircraft';
import { defineProjection, useProjection } from '@/sync';

import {
  applyChecklistAttempt,
  createChecklistResults,
  formatSubjectId,
  type ChecklistResults,
} from './rules/results';

const checklistResults = defineProjection({
  name: 'checklistResults',
  version: 1,
  createState: createChecklistResults,
  applyAttempt: applyChecklistAttempt,
});

export function useChecklistResults(): ChecklistResults | undefined {
  return useProjection(checklistResults);
}

interface GradedProcedure {
  id: string;
  title: string;
  /** The `subjectId` of the procedure's attempts. */
  subjectId: string;
}

/** The procedures that can produce a result, and so can be homework. Undefined while loading. */
export function useGradedProcedures(aircraftId: string | undefined): GradedProcedure[] | undefined {
  const { data: handbook } = useHandbook(aircraftId);
  if (!aircraftId || !handbook) return undefined;
  return handbook.procedures
    .filter(({ steps }) => steps.length > 0)
    .map(({ id, title }) => ({ id, title, subjectId: formatSubjectId(aircraftId, id) }));
}
