export { type LogbookParamList, logbookScreens } from './routes';
export { useTotalTimeLabel } from './use-logbook';
