import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { useRecords } from '@/sync';
import { useToday } from '@/utils/use-today';

import { describeDueDate, STATE_STYLES } from '../labels';
import { homeworkCollection, useHomework } from '../use-homework';

function NextHomeworkRow(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const [homework, ...otherHomework] = useHomework()?.filter(({ state }) => state !== 'done') ?? [];
  if (!homework) return null;

  const { id, dueDate, state } = homework;
  const [nextTask, ...laterTasks] = [homework, ...otherHomework].flatMap((open) =>
    open.tasks.filter(({ result }) => !result),
  );
  const dueText = state === 'overdue' ? 'Overdue' : describeDueDate(dueDate, today);
  return (
    <ListRow
      icon={STATE_STYLES[state].icon}
      tone={STATE_STYLES[state].tone}
      title={`Homework: ${nextTask?.item.title}`}
      subtitle={laterTasks.length > 0 ? `${dueText} · ${laterTasks.length} more` : dueText}
      trailing={
        <Button
          label="Open"
          aria-label="Open homework"
          size="small"
          variant="outline"
          onPress={() => navigation.navigate('Homework', { homeworkId: id })}
        />
      }
    />
  );
}

/** The most urgent unfinished homework. Without any, the Path does not load the attempt projection. */
export function HomeworkCard(): ReactElement | null {
  const hasOpenHomework = useRecords(homeworkCollection)?.some(({ completedAt }) => !completedAt);
  return hasOpenHomework ? <NextHomeworkRow /> : null;
}
