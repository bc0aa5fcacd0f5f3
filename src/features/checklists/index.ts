export { type ChecklistsParamList, checklistsScreens } from './routes';
export const ChecklistsScreen = (_props: { footer?: React.ReactElement }): null => null;
