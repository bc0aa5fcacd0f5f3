export { type PracticeParamList, practiceScreens } from './routes';
export const PracticeScreen = (): null => null;
export const ReviewDueCard = (): null => null;
