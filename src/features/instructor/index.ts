export { type InstructorParamList, instructorScreens } from './routes';
export const HomeworkCard = (): null => null;
