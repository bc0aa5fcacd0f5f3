import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/screen';
import { QueryFallback } from '@/features/community';
import { addCalendarDays } from '@/utils/calendar-date';
import { createId } from '@/utils/create-id';
import type { ScreenProps } from '@/utils/navigation-types';
import { useToday } from '@/utils/use-today';

import { AssignmentForm } from '../components/assignment-form';
import { useRoster } from '../queries';

const DEFAULT_DUE_DAY_COUNT = 7;

export function NewAssignmentScreen({ route }: ScreenProps<'NewAssignment'>): ReactElement {
  const rosterQuery = useRoster();
  const today = useToday();
  // One ID for every try, so that a retry after a timeout does not assign the homework twice.
  const [id] = useState(createId);
  if (!rosterQuery.data) {
    return (
      <Screen title="New homework" header="close">
        <QueryFallback query={rosterQuery} />
      </Screen>
    );
  }

  const { students } = rosterQuery.data;
  const studentId =
    route.params?.studentId ?? (students.length === 1 ? students[0]?.id : undefined);
  return (
    <AssignmentForm
      title="New homework"
      submitLabel="Assign"
      students={students}
      initialDraft={{
        studentIds: studentId ? [studentId] : [],
        items: [],
        dueDate: addCalendarDays(today, DEFAULT_DUE_DAY_COUNT),
        note: '',
      }}
      request={(api, draft) => api.POST('/homework', { body: { id, ...draft } })}
    />
  );
}
