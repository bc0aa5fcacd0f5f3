import type { ScreenMap } from '@/utils/navigation-types';

import { EditPilotCardScreen } from './screens/edit-pilot-card-screen';
import { FriendsScreen } from './screens/friends-screen';
import { InboxScreen } from './screens/inbox-screen';
import { LeaderboardScreen } from './screens/leaderboard-screen';
import { PilotCardScreen } from './screens/pilot-card-screen';

export type CommunityParamList = {
  /** Without `userId`, the user's own card. */
  PilotCard: { userId?: string } | undefined;
  EditPilotCard: undefined;
  Friends: undefined;
  Leaderboard: undefined;
  Inbox: undefined;
};

export const communityScreens: ScreenMap<CommunityParamList> = {
  PilotCard: () => PilotCardScreen,
  EditPilotCard: () => EditPilotCardScreen,
  Friends: () => FriendsScreen,
  Leaderboard: () => LeaderboardScreen,
  Inbox: () => InboxScreen,
};
