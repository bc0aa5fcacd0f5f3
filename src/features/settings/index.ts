export { type SettingsParamList, settingsScreens } from './routes';
export const ReminderScheduler = (): null => null;
export const SyncProblemCard = (): null => null;
export { readReminderPreferences, useReminderPreferences } from './reminder-preferences';
