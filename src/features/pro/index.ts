export { LegalLinks } from './components/legal-links';
export { ProMonitor } from './components/pro-monitor';
export { RenewalNotice } from './components/renewal-notice';
export { type ProParamList, proScreens } from './routes';
export { FREE_AIRPORT_RADIUS_SM, FREE_BOT_QUESTIONS_PER_DAY } from './tier-table';
export { useProAccess } from './use-pro-access';
