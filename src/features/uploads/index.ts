export { OwnChecklistsSection } from './components/own-checklists-section';
export { type UploadsParamList, uploadsScreens } from './routes';
