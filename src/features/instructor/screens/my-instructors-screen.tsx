import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { EmptyView, LoadingView } from '@/components/state-views';
import { ActionDialog, CodeCard } from '@/features/community';
import { useAccountRecord } from '@/features/profile';
import { useRecords } from '@/sync';
import type { ScreenProps } from '@/utils/navigation-types';

import { HomeworkRow } from '../components/homework-row';
import { InstructorRow } from '../components/instructor-row';
import { countDoneTasks } from '../homework-progress';
import { instructorLinks, useHomework } from '../use-homework';

export function MyInstructorsScreen({ navigation }: ScreenProps<'MyInstructors'>): ReactElement {
  const account = useAccountRecord();
  const links = useRecords(instructorLinks);
  const homework = useHomework();
  const [isChangingCode, setIsChangingCode] = useState(false);

  if (!account || !links || !homework) {
    return (
      <Screen title="My instructors">
        <LoadingView />
      </Screen>
    );
  }

  const header = (
    <View className="gap-2">
      <CodeCard
        name="student code"
        code={account.studentCode}
        tone="violet"
        description="An instructor with this code sees your study progress and scores, never your logbook or bot chat."
      />
      <Button
        label="Change code"
        variant="ghost"
        size="small"
        onPress={() => setIsChangingCode(true)}
      />
      {links.length > 0 && <SectionLabel title="Linked instructors" />}
      {links.map((link) => (
        <InstructorRow key={link.id} link={link} />
      ))}
      {homework.length > 0 && <SectionLabel title="Homework" />}
    </View>
  );

  return (
    <Screen title="My instructors" scroll={false} padded={false}>
      <FlatList
        data={homework}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: 16, paddingTop: 4, paddingBottom: 24 }}
        initialNumToRender={3}
        windowSize={5}
        ListHeaderComponent={header}
        ListEmptyComponent={
          links.length > 0 ? (
            <EmptyView title="No homework" message="New homework appears here and on your path." />
          ) : (
            <EmptyView
              pose="wave"
              title="No instructor yet"
              message="Share your code, and they can assign you homework."
            />
          )
        }
        renderItem={({ item: { id, title, dueDate, state, tasks } }) => (
          <View className="pt-2">
            <HomeworkRow
              title={title}
              dueDate={dueDate}
              state={state}
              doneCount={countDoneTasks(tasks)}
              totalCount={tasks.length}
              onPress={() => navigation.navigate('Homework', { homeworkId: id })}
            />
          </View>
        )}
      />
      <ActionDialog
        visible={isChangingCode}
        title="Change your student code?"
        message="The old code stops working. Linked instructors stay linked."
        confirmLabel="Get a new code"
        tone="primary"
        request={(api) => api.POST('/student-code')}
        onClose={() => setIsChangingCode(false)}
      />
    </Screen>
  );
}
