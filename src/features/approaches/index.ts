export { type ApproachesParamList, approachesScreens } from './routes';
export const ApproachesView = (): null => null;
