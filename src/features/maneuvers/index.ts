export { type ManeuversParamList, maneuversScreens } from './routes';
