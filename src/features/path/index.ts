export { type PathParamList, pathScreens } from './routes';
export { PathScreen } from './screens/path-screen';
export { useDailyGoal } from './use-daily-goal';
