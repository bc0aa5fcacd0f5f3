import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { readData } from '@/api/client';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { CodeSheet, InboxButton } from '@/features/community';
import type { ScreenProps } from '@/utils/navigation-types';

import { AssignmentList } from '../components/assignment-list';
import { StudentList } from '../components/student-list';
import { useRoster } from '../queries';

const STUDENT_CODE_LENGTH = 6;
const TABS = [
  { value: 'students', label: 'Students' },
  { value: 'homework', label: 'Homework' },
] as const;

export function RosterScreen({ navigation }: ScreenProps<'Roster'>): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('students');
  const [isAdding, setIsAdding] = useState(false);
  const students = useRoster().data?.students;

  const footer =
    tab === 'homework' && students?.length ? (
      <Button
        label="Assign homework"
        icon={Plus}
        onPress={() => navigation.navigate('NewAssignment')}
      />
    ) : (
      <Button label="Add a student" icon={UserPlus} onPress={() => setIsAdding(true)} />
    );

  return (
    <Screen
      title="Instructor portal"
      headerRight={<InboxButton />}
      scroll={false}
      padded={false}
      footer={students && footer}
    >
      <View className="px-4 pb-3 pt-1">
        <SegmentedControl label="Section" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'students' ? <StudentList /> : <AssignmentList />}
      <CodeSheet
        visible={isAdding}
        title="Add a student"
        label="Student code"
        hint="They find it under More, My instructors."
        codeLength={STUDENT_CODE_LENGTH}
        request={(api, code) => readData(api.POST('/links', { body: { code } }))}
        onClose={() => setIsAdding(false)}
      />
    </Screen>
  );
}
