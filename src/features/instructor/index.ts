export { HomeworkCard } from './components/homework-card';
export { InstructorPreloader } from './components/instructor-preloader';
export { type InstructorParamList, instructorScreens } from './routes';
