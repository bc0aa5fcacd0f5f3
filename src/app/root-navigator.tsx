import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useMemo, useState } from 'react';

import { E6bButton } from '@/features/e6b';
import { QuestionToolsContext } from '@/features/questions';
import { useThemeColors } from '@/theme/theme-provider';

import { AccountMonitors } from './account-monitors';
import { createLinkingOptions } from './linking';
import { navigationRef } from './navigation-ref';
import { type AppParamList, featureScreens } from './routes';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<AppParamList>();

// iOS 26 would treat any rightward drag as a swipe back, also on a slider or a chart.
const SCREEN_OPTIONS = { headerShown: false, freezeOnBlur: true, fullScreenGestureEnabled: false };
const QUESTION_TOOLS = <E6bButton />;
const PLACEMENT_STATE = { routes: [{ name: 'Tabs' }, { name: 'Placement' }] };

// `ScreenMap` has checked each screen against its own route; `Object.entries` loses that pairing.
const screenEntries = Object.entries(featureScreens) as [keyof AppParamList, () => ComponentType][];

function useNavigationTheme(): Theme {
  const { page } = useThemeColors();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
}

export function RootNavigator({ opensPlacement }: { opensPlacement: boolean }): ReactElement {
  const theme = useNavigationTheme();
  const [linking] = useState(createLinkingOptions);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      initialState={opensPlacement ? PLACEMENT_STATE : undefined}
      onReady={() => setIsReady(true)}
    >
      <QuestionToolsContext value={QUESTION_TOOLS}>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {screenEntries.map(([name, getComponent]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
      </QuestionToolsContext>
      {isReady && <AccountMonitors />}
    </NavigationContainer>
  );
}
