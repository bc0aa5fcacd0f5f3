export { type ProParamList, proScreens } from './routes';
export const ProMonitor = (): null => null;
export { useProAccess } from './use-pro-access';
export { FREE_AIRPORT_RADIUS_SM, FREE_BOT_QUESTIONS_PER_DAY } from './tier-table';
