export { type UploadsParamList, uploadsScreens } from './routes';
export const OwnChecklistsSection = (): null => null;
