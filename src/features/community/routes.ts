import type { ScreenMap } from '@/utils/navigation-types';

export type CommunityParamList = {
  PilotCard: { userId?: string } | undefined;
  Friends: undefined;
  Leaderboard: undefined;
  Inbox: undefined;
};

export const communityScreens: ScreenMap<CommunityParamList> = {};
