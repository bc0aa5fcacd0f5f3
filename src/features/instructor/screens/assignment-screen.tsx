import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, View } from 'react-native';

import type { Schemas } from '@/api/schemas';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { ActionDialog, QueryState, usePullToRefresh } from '@/features/community';
import type { ScreenProps } from '@/utils/navigation-types';

import { HomeworkBanner } from '../components/homework-banner';
import { ItemRow } from '../components/item-row';
import { getItemKey } from '../homework-items';
import { countDoneTasks } from '../homework-progress';
import { STATE_STYLES } from '../labels';
import { useAssignment } from '../queries';
import { summarizeAssignment } from '../summarize-assignment';

function AssignmentHeader({ assignment }: { assignment: Schemas['Assignment'] }): ReactElement {
  const { dueDate, note, items, students } = assignment;
  const finishedCount = students.filter((student) => student.state === 'done').length;
  const { state, doneCount, totalCount } = summarizeAssignment(assignment);
  return (
    <View className="gap-3">
      <HomeworkBanner
        title={`${finishedCount} of ${students.length} finished`}
        dueDate={dueDate}
        state={state}
        fractionDone={doneCount / totalCount}
      />
      {note !== '' && <Notice icon="memo" title="Your note" message={note} />}
      <ListGroup>
        {items.map((item) => (
          <ItemRow key={getItemKey(item)} item={item} variant="plain" />
        ))}
      </ListGroup>
      <SectionLabel title="Students" />
    </View>
  );
}

function StudentProgressRow({ student }: { student: Schemas['AssignmentStudent'] }): ReactElement {
  const navigation = useNavigation();
  const { id, displayName, state, isLate, tasks } = student;
  const scores = tasks.flatMap(({ result }) => (result ? [`${result.scorePercent}%`] : []));
  const progressText = `${countDoneTasks(tasks)} of ${tasks.length} done`;
  return (
    <View className="pt-2">
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={scores.length > 0 ? `${progressText} · ${scores.join(', ')}` : progressText}
        trailing={
          isLate ? (
            <Pill tone="warning" label="Done late" />
          ) : (
            <Pill tone={STATE_STYLES[state].tone} label={STATE_STYLES[state].label} />
          )
        }
        onPress={() => navigation.navigate('Student', { studentId: id })}
      />
    </View>
  );
}

export function AssignmentScreen({ navigation, route }: ScreenProps<'Assignment'>): ReactElement {
  const { assignmentId } = route.params;
  const query = useAssignment(assignmentId);
  const refreshProps = usePullToRefresh(query);
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  const footer = query.isSuccess && (
    <View className="flex-row gap-2">
      <Button
        label="Withdraw"
        variant="outline"
        tone="danger"
        className="flex-1"
        onPress={() => setIsWithdrawing(true)}
      />
      <Button
        label="Edit"
        className="flex-1"
        onPress={() => navigation.navigate('EditAssignment', { assignmentId })}
      />
    </View>
  );

  return (
    <Screen title="Homework" scroll={false} padded={false} footer={footer}>
      <QueryState query={query}>
        {(assignment) => (
          <FlatList
            {...refreshProps}
            data={assignment.students}
            keyExtractor={({ id }) => id}
            contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 4 }}
            initialNumToRender={5}
            windowSize={5}
            ListHeaderComponent={<AssignmentHeader assignment={assignment} />}
            renderItem={({ item }) => <StudentProgressRow student={item} />}
          />
        )}
      </QueryState>
      <ActionDialog
        visible={isWithdrawing}
        title="Withdraw this homework?"
        message="It disappears for all its students. They keep their scores and XP."
        confirmLabel="Withdraw homework"
        request={(api) =>
          api.DELETE('/homework/{assignmentId}', { params: { path: { assignmentId } } })
        }
        onClose={() => setIsWithdrawing(false)}
        onSuccess={() => navigation.goBack()}
      />
    </Screen>
  );
}
