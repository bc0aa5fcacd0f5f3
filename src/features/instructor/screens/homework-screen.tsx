import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { EmptyView, LoadingView } from '@/components/state-views';
import { useRecord } from '@/sync';
import type { ScreenProps } from '@/utils/navigation-types';

import { HomeworkBanner } from '../components/homework-banner';
import { ItemRow } from '../components/item-row';
import { getItemKey } from '../homework-items';
import { countDoneTasks } from '../homework-progress';
import { instructorLinks, useHomework } from '../use-homework';
import { useOpenItem } from '../use-open-item';

export function HomeworkScreen({ navigation, route }: ScreenProps<'Homework'>): ReactElement {
  const allHomework = useHomework();
  const homework = allHomework?.find(({ id }) => id === route.params.homeworkId);
  const instructorName =
    useRecord(instructorLinks, homework?.linkId ?? '')?.displayName ?? 'your instructor';
  const openItem = useOpenItem();
  const allHomeworkAction = {
    label: 'All homework',
    onPress: () => navigation.popTo('MyInstructors'),
  };

  if (!homework) {
    return (
      <Screen title="Homework">
        {allHomework ? (
          <EmptyView
            pose="thinking"
            title="This homework was withdrawn"
            action={allHomeworkAction}
          />
        ) : (
          <LoadingView />
        )}
      </Screen>
    );
  }

  const { tasks, note, state, dueDate } = homework;
  const doneCount = countDoneTasks(tasks);
  const nextTask = tasks.find(({ result }) => !result);
  return (
    <Screen
      title="Homework"
      footer={
        nextTask && (
          <Button
            label={doneCount > 0 ? 'Continue' : 'Start'}
            onPress={() => openItem(nextTask.item)}
          />
        )
      }
    >
      <HomeworkBanner
        title={nextTask ? `${doneCount} of ${tasks.length} done` : 'All done!'}
        dueDate={dueDate}
        state={state}
        fractionDone={doneCount / tasks.length}
      />
      {note !== '' && <Notice icon="memo" title={`Note from ${instructorName}`} message={note} />}
      <SectionLabel title={`Set by ${instructorName}`} />
      {tasks.map(({ item, result }) => (
        <ItemRow
          key={getItemKey(item)}
          item={item}
          trailing={result && <Pill tone="success" label={`Done · ${result.scorePercent}%`} />}
          onPress={() => openItem(item)}
        />
      ))}
      <Button {...allHomeworkAction} variant="ghost" />
    </Screen>
  );
}
