import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { useCourse } from '@/content/courses';
import { useProfile } from '@/features/profile';
import { useQuestionHistory } from '@/features/questions';
import { countSlots } from '@/study/question-slots';
import { formatCount } from '@/utils/format';
import { useToday } from '@/utils/use-today';

import { listDueQuestions } from '../drill-filters';
import { DRILL_MODES } from '../drill-modes';

/** Hidden while no review is due, unless `showsWhenEmpty`. */
export function ReviewDueCard({
  showsWhenEmpty = false,
}: {
  showsWhenEmpty?: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const course = useCourse(useProfile().courseId).data;
  const history = useQuestionHistory();
  const today = useToday();
  const dueCount = useMemo(
    () => (course && history ? countSlots(listDueQuestions(course, history, today)) : 0),
    [course, history, today],
  );
  const { title, icon, tone, emptyTitle } = DRILL_MODES.review;

  if (dueCount === 0) {
    return showsWhenEmpty ? (
      <ListRow icon={icon} tone={tone} title={title} subtitle={emptyTitle} />
    ) : null;
  }
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={`${formatCount(dueCount, 'question')} due today`}
      trailing={
        <Button
          label="Start"
          aria-label="Start review"
          size="small"
          onPress={() => navigation.navigate('Drill', { mode: 'review' })}
        />
      }
    />
  );
}
