import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/list-row';
import type { Course } from '@/content/course-schema';

import { useTestHistory } from '../queries';

/** Nothing is shown for a course without an FAA knowledge test. */
export function KnowledgeTestRow({ course }: { course: Course }): ReactElement | null {
  const navigation = useNavigation();
  const history = useTestHistory(course.id) ?? [];
  if (course.tests.length === 0) return null;

  const scores = history
    .filter(({ kind }) => kind === 'knowledge')
    .map(({ scorePercent }) => scorePercent);
  const questionCounts = course.tests.map(({ questionCount }) => questionCount).join(' or ');
  const bestScore = scores.length > 0 ? ` · best ${Math.max(...scores)}%` : '';
  return (
    <ListRow
      icon="stopwatch"
      title="Knowledge test"
      subtitle={`${questionCounts} questions · timed${bestScore}`}
      onPress={() => navigation.navigate('TestBriefing', { kind: 'knowledge' })}
    />
  );
}
