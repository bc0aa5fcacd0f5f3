export { AreaBar } from './components/area-bar';
export { ProgressPills } from './components/progress-pills';
export { StreakCard } from './components/streak-card';
export type { Answer, AttemptInput, SavedAttempt } from './create-attempt';
export type { CourseProgress, PlacementDetails } from './progress-state';
export { toPercent } from '@/study/scores';
export { type Progress, useCourseProgress, useProgress } from './use-progress';
export { useSaveAttempt } from './use-save-attempt';
export { XP_PER_PASSED_UNIT_CHECKRIDE } from './xp';
