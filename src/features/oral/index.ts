export { type OralParamList, oralScreens } from './routes';
