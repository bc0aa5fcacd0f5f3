import { useNavigation } from '@react-navigation/native';

import type { HomeworkItem } from './homework-items';

export function useOpenItem(): (item: HomeworkItem) => void {
  const navigation = useNavigation();
  return ({ kind, courseId = '', subjectId = '', unitIds }) => {
    if (kind === 'lesson') {
      navigation.navigate('Lesson', { courseId, lessonId: subjectId });
    } else if (kind === 'checklist') {
      const [aircraftId = '', procedureId = ''] = subjectId.split('/');
      navigation.navigate('Checklist', {
        aircraftId,
        procedureId,
        mode: 'recall',
        isHomework: true,
      });
    } else {
      navigation.navigate('TestBriefing', { kind, courseId, unitIds });
    }
  };
}
