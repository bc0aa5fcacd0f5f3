export { type E6bParamList, e6bScreens } from './routes';
export const E6bButton = (): null => null;
