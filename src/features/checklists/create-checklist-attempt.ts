import type { AttemptInput } from '@/features/progress';

import type { LoadedProcedure } from './components/procedure-loader';
import { formatSubjectId, type ResultMode } from './rules/results';

export function createChecklistAttempt(
  { aircraft, procedure }: LoadedProcedure,
  { startedAt, scorePercent, passed }: { startedAt: string; scorePercent: number; passed: boolean },
  details: { mode: ResultMode; reactionSec?: number; deviationCount?: number },
): AttemptInput {
  return {
    kind: 'checklist',
    subjectId: formatSubjectId(aircraft.id, procedure.id),
    startedAt,
    scorePercent,
    passed,
    details: { title: `${aircraft.name}: ${procedure.title}`, ...details },
  };
}
