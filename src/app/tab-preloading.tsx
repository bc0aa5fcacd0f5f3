import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { useIsAfterFirstRender } from '@/components/deferred-content';

/** Keeps preloading clear of the launch. */
const LAUNCH_DELAY_MS = 1000;

/** Preloads one tab in each idle period while the tabs are on screen. Render it in the tab bar. */
export function TabPreloader({ state, navigation }: BottomTabBarProps): null {
  const areTabsFocused = useIsFocused();
  const [nextIndex, setNextIndex] = useState<number>();
  const nextRouteName = nextIndex === undefined ? undefined : state.routeNames[nextIndex];

  useEffect(() => {
    const timeoutId = setTimeout(() => setNextIndex(0), LAUNCH_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  useEffect(() => {
    if (!areTabsFocused || nextRouteName === undefined) return;
    const callbackId = requestIdleCallback(() => {
      navigation.preload(nextRouteName);
      setNextIndex((index = 0) => index + 1);
    });
    return () => cancelIdleCallback(callbackId);
  }, [areTabsFocused, navigation, nextRouteName]);

  return null;
}

/** Renders a preloaded tab in the background, where a tap can interrupt it. */
export function TabContent({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const isAfterFirstRender = useIsAfterFirstRender();
  return isFocused || isAfterFirstRender ? children : null;
}
