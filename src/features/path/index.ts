export { type PathParamList, pathScreens } from './routes';
export const PathScreen = (_props: { cards?: React.ReactElement }): null => null;
