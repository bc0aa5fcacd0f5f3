export { type LogbookParamList, logbookScreens } from './routes';
