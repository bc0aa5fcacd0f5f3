import { useQuestionHistory } from '@/features/questions';

import { useFirstTimeResults } from '../queries';

export function ReadinessPreloader(): null {
  useQuestionHistory();
  useFirstTimeResults();
  return null;
}
