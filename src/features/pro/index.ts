export { type ProParamList, proScreens } from './routes';
export const ProMonitor = (): null => null;
export { useProAccess } from './use-pro-access';
