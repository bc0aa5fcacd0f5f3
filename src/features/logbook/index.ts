export { LogbookPreloader } from './components/logbook-preloader';
export { type LogbookParamList, logbookScreens } from './routes';
export { useTotalTimeLabel } from './use-logbook';
