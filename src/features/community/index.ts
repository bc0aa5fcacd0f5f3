export { type CommunityParamList, communityScreens } from './routes';
export const PilotSummaryCard = (): null => null;
export const InboxButton = (): null => null;
export const InboxAlerts = (): null => null;
export const raiseInboxAlerts = async (_account: unknown, _notifications: unknown): Promise<void> =>
  undefined;
