import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';

import { ColorIcon } from '@/components/color-icon';
import { TabBar } from '@/components/tab-bar';
import { ApproachesView } from '@/features/approaches';
import { ChecklistsScreen } from '@/features/checklists';
import { HomeworkCard } from '@/features/instructor';
import { MoreScreen } from '@/features/more';
import { PathScreen } from '@/features/path';
import { FlyScreen } from '@/features/planning';
import { PracticeScreen, ReviewDueCard } from '@/features/practice';
import { SyncProblemCard } from '@/features/settings';
import { OwnChecklistsSection } from '@/features/uploads';

import { ExtensionsContext } from './extensions';
import { OfflineBanner } from './offline-banner';
import type { TabParamList } from './routes';
import { TabContent, TabPreloader } from './tab-preloading';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_ICONS = {
  Path: 'motorway',
  Practice: 'bullseye',
  Checklists: 'clipboard',
  Fly: 'small-airplane',
  More: 'toolbox',
} as const;

function PathTab(): ReactElement {
  return (
    <PathScreen
      cards={
        <>
          <SyncProblemCard />
          <HomeworkCard />
          <ReviewDueCard />
        </>
      }
    />
  );
}

function ChecklistsTab(): ReactElement {
  return <ChecklistsScreen footer={<OwnChecklistsSection />} />;
}

function FlyTab(): ReactElement {
  return <FlyScreen approaches={<ApproachesView />} />;
}

function MoreTab(): ReactElement {
  return <MoreScreen footer={useContext(ExtensionsContext).moreFooter} />;
}

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <OfflineBanner />
      <TabBar {...props} />
      <TabPreloader {...props} />
    </>
  );
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ size }) => <ColorIcon name={TAB_ICONS[route.name]} size={size} />,
      })}
    >
      <Tab.Screen name="Path" component={PathTab} />
      <Tab.Screen name="Practice" getComponent={() => PracticeScreen} />
      <Tab.Screen name="Checklists" component={ChecklistsTab} />
      <Tab.Screen name="Fly" component={FlyTab} />
      <Tab.Screen name="More" component={MoreTab} />
    </Tab.Navigator>
  );
}
