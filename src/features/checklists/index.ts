export { ChecklistReadView } from './components/checklist-read-view';
export { ChecklistRecallView, type RecallResult } from './components/checklist-recall-view';
export { useGradedProcedures } from './queries';
export { type ChecklistsParamList, checklistsScreens } from './routes';
export { ChecklistsScreen } from './screens/checklists-screen';
