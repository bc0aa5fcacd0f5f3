export { HomeworkCard } from './components/homework-card';
export { type InstructorParamList, instructorScreens } from './routes';
