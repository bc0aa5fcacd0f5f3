import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Schemas } from '@/api/schemas';
import { summarizeList } from '@/utils/summarize-list';

import { summarizeAssignment } from '../summarize-assignment';
import { HomeworkRow } from './homework-row';

export function AssignmentRow({ assignment }: { assignment: Schemas['Assignment'] }): ReactElement {
  const navigation = useNavigation();
  const { id, title, dueDate, students } = assignment;
  return (
    <HomeworkRow
      title={title}
      dueDate={dueDate}
      studentNames={summarizeList(students.map(({ displayName }) => displayName))}
      {...summarizeAssignment(assignment)}
      onPress={() => navigation.navigate('Assignment', { assignmentId: id })}
    />
  );
}
