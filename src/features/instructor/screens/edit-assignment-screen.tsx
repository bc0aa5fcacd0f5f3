import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { QueryFallback } from '@/features/community';
import type { ScreenProps } from '@/utils/navigation-types';

import { AssignmentForm } from '../components/assignment-form';
import { useAssignment, useRoster } from '../queries';

export function EditAssignmentScreen({ route }: ScreenProps<'EditAssignment'>): ReactElement {
  const { assignmentId } = route.params;
  const rosterQuery = useRoster();
  const assignmentQuery = useAssignment(assignmentId);
  if (!rosterQuery.data || !assignmentQuery.data) {
    return (
      <Screen title="Edit homework" header="close">
        <QueryFallback query={rosterQuery.data ? assignmentQuery : rosterQuery} />
      </Screen>
    );
  }

  const { students, items, dueDate, note } = assignmentQuery.data;
  return (
    <AssignmentForm
      title="Edit homework"
      submitLabel="Save"
      students={rosterQuery.data.students}
      initialDraft={{ studentIds: students.map(({ id }) => id), items, dueDate, note }}
      request={(api, body) =>
        api.PUT('/homework/{assignmentId}', { params: { path: { assignmentId } }, body })
      }
    />
  );
}
