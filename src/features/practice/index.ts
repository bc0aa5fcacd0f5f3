export { useWeakAreas } from '@/features/readiness';

export { ReviewDueCard } from './components/review-due-card';
export { useTestReportCodes } from './queries';
export { type PracticeParamList, practiceScreens } from './routes';
export { PracticeScreen } from './screens/practice-screen';
