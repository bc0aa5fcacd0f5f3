import { useQuestionHistory } from '@/features/questions';
import { useLocalValue } from '@/sync';

import { pathSessions } from '../use-stored-session';

export function LessonPreloader(): null {
  useQuestionHistory();
  useLocalValue(pathSessions);
  return null;
}
