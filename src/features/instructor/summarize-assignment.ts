import type { Schemas } from '@/api/schemas';

import { countDoneTasks } from './homework-progress';

interface AssignmentSummary {
  state: Schemas['HomeworkState'];
  doneCount: number;
  totalCount: number;
}

/** The state is that of the student who is furthest behind. The counts are of all students' items. */
export function summarizeAssignment({ students }: Schemas['Assignment']): AssignmentSummary {
  const states = students.map(({ state }) => state);
  const tasks = students.flatMap((student) => student.tasks);
  const state = (['overdue', 'assigned'] as const).find((openState) => states.includes(openState));
  return { state: state ?? 'done', doneCount: countDoneTasks(tasks), totalCount: tasks.length };
}
