export { ReminderScheduler } from './components/reminder-scheduler';
export { SettingsPreloader } from './components/settings-preloader';
export { SyncProblemCard } from './components/sync-problem-card';
export { readReminderPreferences } from './reminder-preferences';
export { type SettingsParamList, settingsScreens } from './routes';
export { useNotificationPermission } from './use-notification-permission';
