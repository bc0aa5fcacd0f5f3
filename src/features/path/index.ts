export { type PathParamList, pathScreens } from './routes';
export { PathScreen } from './screens/path-screen';
export { type DailyGoal, useDailyGoal } from './use-daily-goal';
