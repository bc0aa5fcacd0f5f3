import type { ScreenMap } from '@/utils/navigation-types';

import { AssignmentScreen } from './screens/assignment-screen';
import { EditAssignmentScreen } from './screens/edit-assignment-screen';
import { HomeworkScreen } from './screens/homework-screen';
import { MyInstructorsScreen } from './screens/my-instructors-screen';
import { NewAssignmentScreen } from './screens/new-assignment-screen';
import { RosterScreen } from './screens/roster-screen';
import { StudentScreen } from './screens/student-screen';

export type InstructorParamList = {
  Roster: undefined;
  Student: { studentId: string };
  Assignment: { assignmentId: string };
  NewAssignment: { studentId?: string } | undefined;
  EditAssignment: { assignmentId: string };
  MyInstructors: undefined;
  Homework: { homeworkId: string };
};

export const instructorScreens: ScreenMap<InstructorParamList> = {
  Roster: () => RosterScreen,
  Student: () => StudentScreen,
  Assignment: () => AssignmentScreen,
  NewAssignment: () => NewAssignmentScreen,
  EditAssignment: () => EditAssignmentScreen,
  MyInstructors: () => MyInstructorsScreen,
  Homework: () => HomeworkScreen,
};
